import { couponTitle } from '@karaoke/client/coupon-wording';
import { formatDateTime, formatYen } from '@karaoke/client/format';
import type { Bill, BillItem } from '@karaoke/domain/contract';
import AddRounded from '@mui/icons-material/AddRounded';
import CloseRounded from '@mui/icons-material/CloseRounded';
import RemoveRounded from '@mui/icons-material/RemoveRounded';
import { Alert, Button, IconButton, Stack, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { api } from '../../api';
import { useLanguage } from '../../i18n';
import { useIsManager } from '../../session/store';
import { Line, Lines } from '../parts/Line';
import { Pill } from '../parts/Pill';
import { Section } from '../../components/Section';
import { clearVerdict } from '../scan/verdict';
import { useWords } from '../wording';
import { describeRefusal } from '../wording/refusals';
import { describeRoomLine } from '../wording/terms';
import { useBillWrite } from '../writes';
import { DiscardDialog } from './DiscardDialog';
import { DiscountDialog } from './DiscountDialog';
import { MenuDialog, TypedItemDialog } from './ItemDialogs';
import { order } from './items';

const DIALOGS = {
  menu: MenuDialog,
  typed: TypedItemDialog,
  discount: DiscountDialog,
  discard: DiscardDialog,
};

function RoomCharge({ bill }: { bill: Bill }): ReactNode {
  const t = useWords();
  const language = useLanguage();
  const pricing = bill.memberPricing ? 'member' : 'regular';
  return (
    <Section
      title={t('charges.room')}
      aside={<Pill tone={bill.memberPricing ? 'good' : 'plain'} label={t(`charges.pricing.${pricing}`)} />}
    >
      <Lines>
        {bill.roomLines.map((line, index) => (
          <Line key={index} {...describeRoomLine(line, bill)} amount={formatYen(line.yen)} />
        ))}
      </Lines>
      {bill.roomLines.length === 0 && !bill.unpricedAt && (
        <Typography color="textSecondary">{t('charges.noTimeYet')}</Typography>
      )}
      {bill.unpricedAt && (
        <Alert severity="error">
          {t('refusals.no_price', { at: formatDateTime(bill.unpricedAt, language) })}
        </Alert>
      )}
      {bill.memberSavingYen > 0 && (
        <Typography
          variant="h3"
          component="p"
          color={bill.memberPricing ? 'success' : 'textSecondary'}
          sx={{ py: 0.5 }}
        >
          {t(`charges.saving.${pricing}`, { yen: formatYen(bill.memberSavingYen) })}
        </Typography>
      )}
    </Section>
  );
}

function ItemLine({ item, onMore }: { item: BillItem; onMore: (more: number) => void }): ReactNode {
  const t = useWords();
  return (
    <Line
      label={item.name}
      detail={formatYen(item.priceYen)}
      amount={formatYen(item.priceYen * item.quantity)}
    >
      <IconButton color="primary" aria-label={t('less', { what: item.name })} onClick={() => onMore(-1)}>
        <RemoveRounded />
      </IconButton>
      <Typography sx={{ minWidth: 20, textAlign: 'center', fontWeight: 600 }}>{item.quantity}</Typography>
      <IconButton color="primary" aria-label={t('more', { what: item.name })} onClick={() => onMore(1)}>
        <AddRounded />
      </IconButton>
    </Line>
  );
}

/** Everything that makes up the total, in the order in which it is worked out. */
export function Charges({ bill }: { bill: Bill }): ReactNode {
  const t = useWords();
  const language = useLanguage();
  const isManager = useIsManager();
  const write = useBillWrite();
  const [open, setOpen] = useState<keyof typeof DIALOGS | null>(null);
  const Dialog = open && DIALOGS[open];
  const removeCoupon = (): void =>
    write.mutate(() => api('DELETE /counter/bills/:id/coupon', { params: { id: bill.id } }), {
      onSuccess: clearVerdict,
    });

  return (
    <>
      <RoomCharge bill={bill} />
      {write.error && <Alert severity="error">{describeRefusal(write.error)}</Alert>}
      <Section
        title={t('charges.items')}
        aside={(['menu', 'typed'] as const).map((name) => (
          <Button key={name} startIcon={<AddRounded />} onClick={() => setOpen(name)}>
            {t(`items.${name}`)}
          </Button>
        ))}
      >
        <Lines>
          {bill.items.map((item, index) => (
            <ItemLine key={index} item={item} onMore={(more) => write.mutate(order(bill.id, item, more))} />
          ))}
        </Lines>
      </Section>
      {(bill.manualDiscount || bill.coupon) && (
        <Section title={t('charges.discounts')}>
          <Lines>
            {bill.manualDiscount && (
              <Line
                label={t('charges.discount')}
                detail={bill.manualDiscount.reason}
                amount={formatYen(-bill.manualDiscount.yen)}
              />
            )}
            {bill.coupon && (
              <Line
                label={t('charges.coupon')}
                detail={couponTitle(bill.coupon, language)}
                amount={formatYen(-bill.coupon.yen)}
              >
                <IconButton aria-label={t('bill.removeCoupon')} onClick={removeCoupon}>
                  <CloseRounded />
                </IconButton>
              </Line>
            )}
          </Lines>
        </Section>
      )}
      <Stack direction="row" sx={{ justifyContent: 'space-between' }}>
        <Button color="error" onClick={() => setOpen('discard')}>
          {t('bill.discard')}
        </Button>
        {isManager && <Button onClick={() => setOpen('discount')}>{t('bill.takeOff')}</Button>}
      </Stack>
      {Dialog && <Dialog bill={bill} onClose={() => setOpen(null)} />}
    </>
  );
}
