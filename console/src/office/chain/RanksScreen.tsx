import { RanksInput } from '@karaoke/domain/contract';
import { RANK_IDS } from '@karaoke/domain/vocabulary';
import { Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Picker, Row, Text } from '../parts/inputs';
import { useWords } from '../wording';
import { showValue } from '../wording/values';
import { ChainScreen } from './ChainScreen';

export function RanksScreen(): ReactNode {
  const t = useWords();
  return (
    <ChainScreen subject="ranks" schema={RanksInput}>
      {RANK_IDS.map((id, index) => (
        <Stack key={id} role="group" aria-labelledby={`rank-${id}`} sx={{ gap: 2 }}>
          <Typography id={`rank-${id}`} variant="h2">
            {showValue(t, 'rankOnly', id)}
          </Typography>
          <Row>
            <Text source={`ranks.${index}.minLifetimePoints`} readOnly={index === 0} />
            <Text source={`ranks.${index}.earnMultiplier`} />
          </Row>
          {index > 0 && <Picker source={`ranks.${index}.perkCouponIds`} from="coupons" several />}
        </Stack>
      ))}
    </ChainScreen>
  );
}
