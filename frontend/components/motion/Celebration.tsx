import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '@/styles/theme';

const CONFETTI_COLORS = [colors.brand, colors.success, colors.info, colors.brandPressed];
const CONFETTI_COUNT = 24;
const BURST_MS = 1600;

/** Springs its child in, under one burst of confetti. */
export function Celebration({ children }: { children: ReactNode }): ReactElement {
  const arrival = useSharedValue(0);
  const burst = useSharedValue(0);
  useEffect(() => {
    arrival.set(withSpring(1, { damping: 9, stiffness: 140, mass: 1 }));
    burst.set(withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.cubic) }));
  }, [arrival, burst]);
  const arriving = useAnimatedStyle(() => ({
    transform: [{ scale: arrival.get() }, { rotate: `${(arrival.get() - 1) * 40}deg` }],
  }));

  return (
    <View testID="celebration" style={styles.stage}>
      {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
        <Confetto key={index} index={index} burst={burst} />
      ))}
      <Animated.View style={arriving}>{children}</Animated.View>
    </View>
  );
}

function Confetto({ index, burst }: { index: number; burst: SharedValue<number> }): ReactElement {
  const angle = (2 * Math.PI * index) / CONFETTI_COUNT;
  const reach = 75 + (index % 3) * 28;
  const flying = useAnimatedStyle(() => ({
    opacity: interpolate(burst.get(), [0, 0.85, 1], [1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * reach * burst.get() },
      { translateY: Math.sin(angle) * reach * 0.6 * burst.get() },
      { rotate: `${index * 50 + burst.get() * 360}deg` },
    ],
  }));
  const backgroundColor = CONFETTI_COLORS[index % CONFETTI_COLORS.length];
  return <Animated.View style={[styles.confetto, { backgroundColor }, flying]} />;
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  confetto: { position: 'absolute', width: 6, height: 12, borderRadius: 2 },
});
