import { formatYen } from '@karaoke/client/format';
import type { Coupon } from '@karaoke/domain/contract';
import { dateOf } from '@karaoke/domain/time';
import { Chip } from '@mui/material';
import type { ReactNode } from 'react';
import { DataTable } from 'react-admin';
import { serverNow } from '../../connection';
import { ListScreen, OpenField } from '../parts/ListScreen';
import { useWords } from '../wording';
import { showValue } from '../wording/values';

const Column = DataTable.Col<Coupon>;
const COLOURS = { coming: 'info', running: 'success', ended: 'default' } as const;

function State({ validFrom, validTo }: Coupon): ReactNode {
  const t = useWords();
  const today = dateOf(serverNow());
  const state = today < validFrom ? 'coming' : today > validTo ? 'ended' : 'running';
  return <Chip size="small" variant="outlined" color={COLOURS[state]} label={t(`coupons.${state}`)} />;
}

export function CouponList(): ReactNode {
  const t = useWords();
  return (
    <ListScreen list="coupons">
      <Column source="title" label={t('fields.title')} field={OpenField} />
      <Column
        label={t('fields.value')}
        align="right"
        render={({ discountType, value }) => (discountType === 'yen' ? formatYen(value) : `${value}%`)}
      />
      {(['validFrom', 'validTo', 'rankOnly'] as const).map((field) => (
        <Column
          key={field}
          source={field}
          label={t(`fields.${field}`)}
          render={(coupon) => showValue(t, field, coupon[field])}
        />
      ))}
      <Column
        label={t('fields.branchIds')}
        render={({ branchIds }) => (branchIds === 'all' ? t('coupons.everywhere') : branchIds.length)}
      />
      <Column label={t('state')} render={(coupon) => <State {...coupon} />} />
    </ListScreen>
  );
}
