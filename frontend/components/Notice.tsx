import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, spacing, type Tone, tones } from '@/styles/theme';
import { Announced } from './Announced';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Record<Tone, IconName> = {
  brand: 'alert-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Whoever raised it has already announced it. */
  isSpoken?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tinted strip that a screen reader announces when it appears. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon = ICONS[tone],
  action,
  isSpoken,
  style,
}: NoticeProps): ReactElement {
  const { ink, ground } = tones[tone];
  return (
    <Announced
      role={tone === 'error' ? 'alert' : 'status'}
      words={isSpoken ? [] : [title, message]}
      style={[styles.notice, { backgroundColor: ground }, style]}
    >
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        {title ? (
          <Text variant="section" color={ink}>
            {title}
          </Text>
        ) : null}
        <Text color={ink}>{message}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={ink} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Announced>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
  words: { flex: 1 },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
