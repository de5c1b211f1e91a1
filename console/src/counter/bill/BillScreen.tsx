import type { Bill } from '@karaoke/domain/contract';
import SearchOffRounded from '@mui/icons-material/SearchOffRounded';
import { Box, Button, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { PaidBill } from '../paid/PaidBill';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { TwoColumns } from '../parts/TwoColumns';
import { useAttempt } from '../pay/attempts';
import { PaymentUnknown } from '../pay/PaymentUnknown';
import { PayPanel } from '../pay/PayPanel';
import { isGone, useBill } from '../queries';
import { useWords } from '../wording';
import { Charges } from './Charges';
import { StayHeader } from './StayHeader';

function OpenBill({ bill, sending }: { bill: Bill; sending: boolean }): ReactNode {
  const original = useBill(bill.correctionOf?.billId);
  return (
    <Box inert={sending} sx={{ height: '100%' }}>
      <TwoColumns
        side={
          bill.correctionOf ? (
            <Loaded query={original}>{(voided) => <PayPanel bill={bill} original={voided} />}</Loaded>
          ) : (
            <PayPanel bill={bill} />
          )
        }
      >
        <Stack spacing={1.5}>
          <StayHeader bill={bill} original={original.data} />
          <Charges bill={bill} />
        </Stack>
      </TwoColumns>
    </Box>
  );
}

export function BillScreen(): ReactNode {
  const t = useWords();
  const { id = '' } = useParams();
  const query = useBill(id);
  const attempt = useAttempt(id);
  if (attempt?.state === 'unknown') return <PaymentUnknown attempt={attempt} />;
  if (isGone(query.error)) {
    return (
      <EmptyState icon={<SearchOffRounded />} message={t('bill.gone')}>
        <Button component={Link} to="/" variant="contained">
          {t('backToFloor')}
        </Button>
      </EmptyState>
    );
  }
  const sending = attempt?.state === 'sending';
  return (
    <Loaded query={query}>
      {(bill) =>
        bill.status === 'open' || sending ? (
          <OpenBill key={id} bill={bill} sending={sending} />
        ) : (
          <PaidBill key={id} bill={bill} />
        )
      }
    </Loaded>
  );
}
