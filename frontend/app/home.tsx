import { MINUTE_MS } from '@karaoke/domain/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CouponCarousel } from '@/components/coupons/CouponCarousel';
import { Greeting } from '@/components/home/Greeting';
import { MemberFigures } from '@/components/home/MemberFigures';
import { NextBooking } from '@/components/home/NextBooking';
import { Reminders } from '@/components/home/Reminders';
import { EntryRow } from '@/components/points/EntryRow';
import { MenuRow } from '@/components/Rows';
import { ScanBillButton } from '@/components/ScanBillButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { QueryView, StaleNotice } from '@/components/States';
import { useServerNow } from '@/store/clock';
import { useIsOffline } from '@/store/connection';
import { savedNextBooking } from '@/utils/bookings/use-bookings';
import { useCoupons } from '@/utils/use-coupons';
import { useInFront } from '@/utils/use-in-front';
import { usePointEntries } from '@/utils/use-point-entries';
import { useQuery } from '@/utils/use-query';

const CAROUSEL_COUPONS = 8;
const RECENT_ENTRIES = 3;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerNow(MINUTE_MS, useInFront());
  const isOffline = useIsOffline();
  const member = useQuery('GET /me');
  const notices = useQuery('GET /me/notices');
  const coupons = useCoupons();
  // The history's own first page, so that it opens at once and offline.
  const history = usePointEntries(undefined).newest;
  const queries = [member, notices, coupons, history];
  const available =
    coupons.data?.filter(({ status }) => status === 'available').slice(0, CAROUSEL_COUPONS) ?? [];
  const viewAll = (onPress: () => void): { label: string; onPress: () => void } => ({
    label: t('common.viewAll'),
    onPress,
  });

  return (
    <Screen
      title={t('common.tabs.Home')}
      header={member.data && <Greeting member={member.data} />}
      onRefresh={() => Promise.all(queries.map((query) => query.refresh()))}
    >
      <StaleNotice queries={queries} />
      <QueryView query={member} hideStale>
        {(data) => <MemberFigures member={data} />}
      </QueryView>
      <ScanBillButton kind="dark" />
      <Reminders
        unclaimedBills={notices.data?.unclaimedBills}
        nextExpiry={member.data?.nextExpiry}
        now={now}
      />

      <Section title={t('home.nextBooking')} action={viewAll(() => navigation.navigate('MyBookings'))}>
        <QueryView query={notices} hideStale>
          {({ nextBooking }) => (
            <NextBooking booking={isOffline ? savedNextBooking(nextBooking, now) : nextBooking} />
          )}
        </QueryView>
      </Section>

      <Section
        title={t('coupons.title')}
        action={viewAll(() => navigation.navigate('Tabs', { screen: 'Coupons' }))}
      >
        <QueryView query={coupons} hideStale>
          {() =>
            available.length > 0 ? (
              <CouponCarousel
                key={available.map(({ id }) => id).join()}
                coupons={available}
                today={coupons.today}
              />
            ) : (
              <Card>
                <MenuRow
                  icon="ticket-outline"
                  title={t('coupons.empty.available')}
                  subtitle={t('coupons.emptyHint')}
                />
              </Card>
            )
          }
        </QueryView>
      </Section>

      <Section title={t('home.recent')} action={viewAll(() => navigation.navigate('PointsHistory'))}>
        <QueryView query={history} hideStale>
          {({ items }) => (
            <Card>
              {items.slice(0, RECENT_ENTRIES).map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
              {items.length === 0 && (
                <MenuRow icon="receipt-outline" title={t('points.empty')} subtitle={t('points.emptyHint')} />
              )}
            </Card>
          )}
        </QueryView>
      </Section>
    </Screen>
  );
}
