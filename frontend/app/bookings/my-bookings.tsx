import { BOOKING } from '@karaoke/domain/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingCard } from '@/components/bookings/BookingCard';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { PillTabs } from '@/components/Pills';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, QueryView } from '@/components/States';
import { useIsOffline } from '@/store/connection';
import { api } from '@/utils/api';
import { asOf, isUpcoming } from '@/utils/bookings/standing';
import { NEWEST_BOOKINGS, useBookings } from '@/utils/bookings/use-bookings';
import { usePages } from '@/utils/use-pages';
import type { ScreenProps } from '../navigation/routes';

const TABS = ['upcoming', 'past'] as const;

export function MyBookingsScreen({ navigation }: ScreenProps<'MyBookings'>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [tab, setTab] = useState<(typeof TABS)[number]>('upcoming');
  const newest = useBookings();
  const { items, hasMore, loadMore } = usePages(newest.data, (cursor) =>
    api('GET /bookings', { query: { ...NEWEST_BOOKINGS.query, cursor } }),
  );
  const bookings = items.map((booking) => asOf(booking, newest.now));
  const byTab = {
    upcoming: bookings.filter(isUpcoming).reverse(),
    past: bookings.filter((booking) => !isUpcoming(booking)),
  };
  const isCounted = { upcoming: newest.data !== undefined, past: newest.data !== undefined && !hasMore };

  const header = (
    <>
      <PillTabs
        fill
        label={t('bookings.mine')}
        options={TABS.map((value) => ({
          value,
          label: t(`bookings.tabs.${value}`),
          count: isCounted[value] ? byTab[value].length : undefined,
        }))}
        value={tab}
        onChange={setTab}
      />
      <QueryView query={newest}>
        {() =>
          byTab[tab].length === 0 && (
            <EmptyState
              icon="calendar-outline"
              title={t(`bookings.empty.${tab}`)}
              message={t('bookings.emptyHint', { days: BOOKING.maxDaysAhead })}
            />
          )
        }
      </QueryView>
    </>
  );

  return (
    <Screen
      back
      title={t('bookings.mine')}
      scroll={false}
      footer={
        <Button
          icon="add"
          label={t('bookings.book')}
          disabled={isOffline}
          onPress={() => navigation.push('Booking')}
        />
      }
    >
      <CardList
        items={byTab[tab]}
        renderItem={(booking) => (
          <BookingCard
            booking={booking}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          />
        )}
        header={header}
        footer={
          tab === 'past' && loadMore.error ? (
            <ErrorState error={loadMore.error} onRetry={loadMore.run} />
          ) : null
        }
        onEndReached={tab === 'past' && hasMore && !loadMore.error ? () => void loadMore.run() : undefined}
        onRefresh={newest.refresh}
      />
    </Screen>
  );
}
