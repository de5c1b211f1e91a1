import { couponTerms, couponTitle } from '@karaoke/client/coupon-wording';
import { formatDate } from '@karaoke/client/format';
import type { MemberCoupon } from '@karaoke/domain/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CouponCode } from '@/components/coupons/CouponCode';
import { CouponTicket } from '@/components/coupons/CouponTicket';
import { InfoRow } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { EmptyState, QueryView } from '@/components/States';
import { Text } from '@/components/Text';
import { useIsOffline } from '@/store/connection';
import { useLanguage } from '@/store/language';
import { findCoupon } from '@/utils/coupon';
import { useCoupons } from '@/utils/use-coupons';
import { useInFront } from '@/utils/use-in-front';
import { usePolling } from '@/utils/use-polling';
import type { ScreenProps } from './navigation/routes';

/** While its code shows, the coupon is read again this often, so that paying with it closes the code. */
const USE_CHECK_MS = 3000;

export function CouponDetailScreen({ navigation, route }: ScreenProps<'CouponDetail'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const coupons = useCoupons();
  const coupon = coupons.data && findCoupon(coupons.data, route.params.id);
  const code = coupon?.status === 'available' && coupon.validFrom <= coupons.today ? coupon.code : undefined;
  const [isCodeWanted, setCodeWanted] = useState(false);
  const isCodeShown = isCodeWanted && code !== undefined;
  const isOffline = useIsOffline();
  usePolling(coupons.refresh, USE_CHECK_MS, useInFront() && isCodeShown && !isOffline);

  return (
    <Screen
      back
      title={t('coupons.detail')}
      onRefresh={coupons.refresh}
      footer={
        code && <Button icon="qr-code-outline" label={t('coupons.use')} onPress={() => setCodeWanted(true)} />
      }
    >
      <QueryView query={coupons}>
        {() =>
          coupon ? (
            <>
              <CouponTicket coupon={coupon} today={coupons.today} />
              <Conditions coupon={coupon} />
              <Sheet
                visible={isCodeShown}
                title={couponTitle(coupon, language)}
                onClose={() => setCodeWanted(false)}
              >
                {code && <CouponCode code={code} />}
              </Sheet>
            </>
          ) : (
            <EmptyState
              icon="ticket-outline"
              title={t('coupons.gone')}
              action={{
                label: t('coupons.seeAll'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Coupons' }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Conditions({ coupon }: { coupon: MemberCoupon }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const period = { from: formatDate(coupon.validFrom, language), to: formatDate(coupon.validTo, language) };
  const branches =
    coupon.branchIds === 'all'
      ? t('coupons.allBranches')
      : coupon.branchNames.join(t('coupons.listSeparator'));
  return (
    <>
      <Card>
        <InfoRow icon="calendar-outline" label={t('coupons.period')} value={t('coupons.fromTo', period)} />
        <InfoRow icon="location-outline" label={t('coupons.branches')} value={branches} />
      </Card>
      <Section title={t('coupons.terms')}>
        <Card>
          <Text>{couponTerms(coupon, language) || t('coupons.onePerBill')}</Text>
        </Card>
      </Section>
    </>
  );
}
