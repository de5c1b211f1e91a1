import { CouponInput } from '@karaoke/domain/contract';
import { RANK_IDS } from '@karaoke/domain/vocabulary';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { api } from '../../api';
import { Loaded } from '../../components/Loaded';
import { useListed } from '../data';
import { DeleteButton } from '../parts/DeleteButton';
import { FormScreen } from '../parts/FormScreen';
import { Picker, Row, Select, Text, Toggle } from '../parts/inputs';
import { useWords } from '../wording';
import { choicesOf } from '../wording/values';

const BLANK = {
  titleEn: null,
  termsEn: null,
  discountType: 'yen',
  rankOnly: null,
  everywhere: true,
  branchIds: [],
};
const FORM = {
  schema: CouponInput,
  toRecord: (values: FieldValues) => ({
    ...values,
    terms: values.terms ?? '',
    branchIds: values.everywhere ? 'all' : values.branchIds,
  }),
  thenTo: '/office/coupons',
};

function Fields({ isNew }: { isNew?: boolean }): ReactNode {
  const t = useWords();
  const everywhere = useWatch({ name: 'everywhere' });
  return (
    <>
      <Row>
        <Text source="id" readOnly={!isNew} helperText={isNew ? t('idHint') : undefined} />
        <Select source="discountType" choices={choicesOf(t, 'discountType', ['yen', 'percent'])} />
        <Text source="value" />
      </Row>
      <Row>
        <Text source="title" />
        <Text source="titleEn" />
      </Row>
      <Row>
        <Text source="terms" multiline minRows={3} />
        <Text source="termsEn" multiline minRows={3} />
      </Row>
      <Row>
        <Text source="validFrom" placeholder="2027/4/1" />
        <Text source="validTo" placeholder="2027/4/30" />
        <Select
          source="rankOnly"
          choices={choicesOf(t, 'rankOnly', RANK_IDS)}
          emptyText={t('coupons.anyRank')}
        />
      </Row>
      <Toggle source="everywhere" label={t('coupons.everywhere')} />
      {!everywhere && <Picker source="branchIds" from="branches" several />}
    </>
  );
}

export function CouponCreate(): ReactNode {
  const t = useWords();
  return (
    <FormScreen
      {...FORM}
      title={t('coupons.add')}
      hint={t('coupons.hint')}
      values={BLANK}
      save={(body) => api('POST /office/coupons', { body })}
    >
      <Fields isNew />
    </FormScreen>
  );
}

export function CouponEdit(): ReactNode {
  const t = useWords();
  return (
    <Loaded query={useListed('coupons', () => api('GET /office/coupons'))}>
      {({ version, branchIds, ...coupon }) => (
        <FormScreen
          {...FORM}
          title={coupon.title}
          hint={t('coupons.hint')}
          subjectId={coupon.id}
          values={{
            ...coupon,
            everywhere: branchIds === 'all',
            branchIds: branchIds === 'all' ? [] : branchIds,
          }}
          save={(body) => api('PUT /office/coupons/:id', { params: coupon, body: { ...body, version } })}
          actions={
            <DeleteButton
              name={coupon.title}
              erase={() => api('DELETE /office/coupons/:id', { params: coupon })}
            />
          }
        >
          <Fields />
        </FormScreen>
      )}
    </Loaded>
  );
}
