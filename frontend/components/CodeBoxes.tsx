import { halfWidth } from '@karaoke/domain/input/text';
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, TextInput, View } from 'react-native';
import { colors, fontSizes, radii, spacing } from '@/styles/theme';
import { useReducedMotion } from '@/utils/use-reduced-motion';
import { Text } from './Text';

const SHAKE_OFFSETS = [10, -10, 6, -6, 0];

interface CodeBoxesProps {
  label: string;
  length: number;
  value: string;
  isWrong: boolean;
  onChange: (digits: string) => void;
}

/** A pasted mail can hold other numbers beside the code, so a run of the right length wins. */
function digitsIn(typed: string, length: number): string {
  const text = halfWidth(typed);
  return text.match(/\d+/g)?.find((run) => run.length === length) ?? text.replace(/\D/g, '').slice(0, length);
}

/** One unseen field lies over the boxes, so that paste, autofill and screen readers all work as usual. */
export function CodeBoxes({ label, length, value, isWrong, onChange }: CodeBoxesProps): ReactElement {
  const [shake] = useState(() => new Animated.Value(0));
  const [isFocused, setFocused] = useState(false);
  const isStill = useReducedMotion();
  useEffect(() => {
    if (!isWrong || isStill) return;
    const useNativeDriver = Platform.OS !== 'web';
    Animated.sequence(
      SHAKE_OFFSETS.map((toValue) => Animated.timing(shake, { toValue, duration: 50, useNativeDriver })),
    ).start();
  }, [isWrong, isStill, shake]);

  return (
    <Animated.View style={{ transform: [{ translateX: shake }] }}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index < value.length && styles.filled,
              isWrong && styles.wrong,
              isFocused && index === value.length && styles.next,
            ]}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.4}>
              {value[index] ?? ' '}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        value={value}
        onChangeText={(typed) => onChange(digitsIn(typed, length))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.brand, backgroundColor: colors.tint },
  wrong: { borderColor: colors.error, backgroundColor: colors.errorTint },
  next: { borderColor: colors.brandText },
  // iOS passes no touches to a view whose opacity is 0.
  input: { opacity: 0.02, color: 'transparent', fontSize: fontSizes.section },
});
