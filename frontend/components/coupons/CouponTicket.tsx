import { couponTitle } from '@karaoke/client/coupon-wording';
import type { MemberCoupon } from '@karaoke/domain/contract';
import type { IsoDate } from '@karaoke/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useLanguage } from '@/store/language';
import { radii, spacing, tones } from '@/styles/theme';
import { useLayoutWidth } from '@/styles/use-layout-width';
import { couponDateText, discountText } from '@/utils/coupon';
import { Card } from '../Card';
import { StatusPill } from '../Pills';
import { RankBadge } from '../rank/RankBadge';
import { Text } from '../Text';

interface CouponTicketProps {
  coupon: MemberCoupon;
  today: IsoDate;
  onPress?: () => void;
  /** For the carousel, whose slides have one height: a long title is shortened and the pills are left out. */
  isTeaser?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CouponTicket({ coupon, today, onPress, isTeaser, style }: CouponTicketProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isCramped } = useLayoutWidth();
  const { ink, ground } = tones[coupon.status === 'available' ? 'brand' : 'neutral'];
  const rankId = coupon.perkOfRankId ?? coupon.rankOnly;
  return (
    <Card onPress={onPress} style={[styles.ticket, isCramped && styles.stacked, style]}>
      <View style={[styles.stub, isCramped && styles.stubOnTop, { backgroundColor: ground }]}>
        <Text variant="heading" color={ink} style={styles.discount}>
          {discountText(coupon)}
        </Text>
        <Text variant="caption" color={ink} style={styles.discount}>
          {t('coupons.off')}
        </Text>
      </View>
      <View style={[styles.words, !isCramped && styles.beside]}>
        <Text variant="section" numberOfLines={isTeaser ? 2 : undefined}>
          {couponTitle(coupon, language)}
        </Text>
        <Text variant="caption" muted>
          {couponDateText(coupon, today, language)}
        </Text>
        {!isTeaser && (
          <View style={styles.pills}>
            <StatusPill
              label={t(`coupons.status.${coupon.status}`)}
              tone={coupon.status === 'available' ? 'success' : 'neutral'}
            />
            {rankId && <RankBadge rankId={rankId} />}
            {coupon.branchIds !== 'all' && <StatusPill label={t('coupons.someBranches')} tone="info" />}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { flexDirection: 'row', gap: 0, padding: 0 },
  stacked: { flexDirection: 'column' },
  stub: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 104,
    padding: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderBottomLeftRadius: radii.card,
  },
  stubOnTop: {
    flexDirection: 'row',
    gap: spacing.sm,
    borderTopRightRadius: radii.card,
    borderBottomLeftRadius: 0,
  },
  discount: { fontWeight: '800' },
  words: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.md },
  beside: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
