import type { MemberCoupon } from '@karaoke/domain/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/CardList';
import { CouponTicket } from '@/components/coupons/CouponTicket';
import { PillTabs } from '@/components/Pills';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryView } from '@/components/States';
import { useCoupons } from '@/utils/use-coupons';

const TABS = ['available', 'used', 'expired'] as const;

export function CouponsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coupons = useCoupons();
  const [tab, setTab] = useState<MemberCoupon['status']>('available');
  const inTab = (status: MemberCoupon['status']): MemberCoupon[] | undefined =>
    coupons.data?.filter((coupon) => coupon.status === status);
  const shown = inTab(tab) ?? [];

  const header = (
    <>
      <PillTabs
        fill
        label={t('coupons.title')}
        options={TABS.map((value) => ({
          value,
          label: t(`coupons.status.${value}`),
          count: inTab(value)?.length,
        }))}
        value={tab}
        onChange={setTab}
      />
      <QueryView query={coupons}>
        {() =>
          shown.length === 0 && (
            <EmptyState
              icon="ticket-outline"
              title={t(`coupons.empty.${tab}`)}
              message={t('coupons.emptyHint')}
              action={{ label: t('coupons.seeRanks'), onPress: () => navigation.navigate('Rank') }}
            />
          )
        }
      </QueryView>
    </>
  );

  return (
    <Screen title={t('coupons.title')} scroll={false}>
      <CardList
        items={shown}
        renderItem={(coupon) => (
          <CouponTicket
            coupon={coupon}
            today={coupons.today}
            onPress={() => navigation.navigate('CouponDetail', { id: coupon.id })}
          />
        )}
        header={header}
        onRefresh={coupons.refresh}
      />
    </Screen>
  );
}
