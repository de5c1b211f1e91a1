import type { MemberCoupon } from '@karaoke/domain/contract';
import type { IsoDate } from '@karaoke/domain/time';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CarouselRef } from 'react-native-reanimated-carousel';
import { colors, spacing } from '@/styles/theme';
import { useLayoutWidth } from '@/styles/use-layout-width';
import { IconButton } from '../Button';
import { deferredMotion } from '../motion/deferred-motion';
import { CouponTicket } from './CouponTicket';

/** Room for two lines of title and the date, and for the discount where that stands above them. */
const TEXT_HEIGHT = { beside: 72, stacked: 120 };
const PADDING_HEIGHT = { beside: 44, stacked: 60 };

/** Until the carousel's code has come, the first coupon stands still in its place. */
export function CouponCarousel({
  coupons,
  today,
}: {
  coupons: MemberCoupon[];
  today: IsoDate;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, textScale, isCramped } = useLayoutWidth();
  const { module: motion } = deferredMotion.useModule(coupons.length > 1);
  const carousel = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(0);
  const shape = isCramped ? 'stacked' : 'beside';
  const height = Math.ceil(TEXT_HEIGHT[shape] * textScale + PADDING_HEIGHT[shape]);

  // A browser ends a drag with the mouse in a click, which must not open the coupon.
  const isMoving = useRef(false);
  function startTouch(): false {
    isMoving.current = false;
    return false;
  }
  function settle(position: number): void {
    isMoving.current = false;
    setIndex(position);
  }
  function open({ id }: MemberCoupon): void {
    if (!isMoving.current) navigation.navigate('CouponDetail', { id });
  }

  const slide = (coupon: MemberCoupon): ReactElement => (
    <View key={coupon.id} style={[styles.slide, { height }]}>
      <CouponTicket isTeaser coupon={coupon} today={today} onPress={() => open(coupon)} style={styles.fill} />
    </View>
  );

  return (
    <View style={styles.bleed} onStartShouldSetResponderCapture={startTouch}>
      {motion ? (
        <motion.Slides
          ref={carousel}
          items={coupons}
          width={width}
          height={height}
          renderItem={slide}
          onMove={() => (isMoving.current = true)}
          onSettle={settle}
        />
      ) : (
        coupons.slice(0, 1).map(slide)
      )}
      {coupons.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t('coupons.previous')}
            color={colors.brandText}
            disabled={index === 0}
            onPress={() => carousel.current?.prev()}
          />
          {coupons.map((coupon, position) => (
            <View key={coupon.id} style={[styles.dot, position === index && styles.activeDot]} />
          ))}
          <IconButton
            icon="chevron-forward"
            label={t('coupons.next')}
            color={colors.brandText}
            disabled={index === coupons.length - 1}
            onPress={() => carousel.current?.next()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -spacing.lg },
  slide: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  fill: { flex: 1 },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.inputBorder },
  activeDot: { width: 20, backgroundColor: colors.brand },
});
