import { formatDate, formatDateTime } from '@karaoke/client/format';
import type { Member, Notices } from '@karaoke/domain/contract';
import { addDays, dateOf, type Instant } from '@karaoke/domain/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '@/store/language';
import { colors } from '@/styles/theme';
import { pointsText } from '@/utils/wording';
import { Card } from '../Card';
import { MenuRow } from '../Rows';

const EXPIRY_WARNING_DAYS = 30;

interface RemindersProps {
  unclaimedBills?: Notices['unclaimedBills'];
  nextExpiry?: Member['nextExpiry'];
  now: Instant;
}

/** Points that are about to be lost: on bills not yet claimed, and in lots near their last day. */
export function Reminders({ unclaimedBills = [], nextExpiry, now }: RemindersProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const today = dateOf(now);
  const bills = unclaimedBills.filter((bill) => now <= Date.parse(bill.claimDeadline));
  const isExpiringSoon =
    nextExpiry && today <= nextExpiry.lastDay && nextExpiry.lastDay <= addDays(today, EXPIRY_WARNING_DAYS);
  if (bills.length === 0 && !isExpiringSoon) return null;
  return (
    <Card style={styles.card}>
      {bills.map((bill) => (
        <MenuRow
          key={bill.billId}
          icon="receipt-outline"
          title={t('home.unclaimed', { branch: bill.branchName })}
          subtitle={t('home.claimBy', { deadline: formatDateTime(bill.claimDeadline, language) })}
          onPress={() => navigation.navigate('ScanBill')}
        />
      ))}
      {isExpiringSoon && (
        <MenuRow
          icon="hourglass-outline"
          title={t('home.expiringSoon', { points: pointsText(nextExpiry.points) })}
          subtitle={t('home.spendBy', { date: formatDate(nextExpiry.lastDay, language) })}
          onPress={() => navigation.navigate('PointsHistory')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.tintBorder, backgroundColor: colors.tintLight },
});
