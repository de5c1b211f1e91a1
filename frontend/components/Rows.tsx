import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type Tone } from '@/styles/theme';
import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** With it the row is a button and ends in a chevron. */
  onPress?: () => void;
  /** A switch, a figure or a pill at the row's end. */
  trailing?: ReactNode;
}

export function MenuRow({ icon, title, subtitle, tone, onPress, trailing }: MenuRowProps): ReactElement {
  const content = (
    <>
      <IconBadge name={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" muted>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" color={colors.textSecondary} />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A small label above its value, with an optional icon beside them. */
export function InfoRow({
  icon,
  label,
  value,
}: {
  icon?: IconName;
  label: string;
  value: string;
}): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <IconBadge name={icon} />}
      <View style={styles.words}>
        <Text variant="caption" muted>
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </View>
    </View>
  );
}

/** A label with its figure at the far end, or below it when they do not fit. */
export function FigureRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.figureRow}>
      <Text muted>{label}</Text>
      <Text variant="section">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  words: { flex: 1 },
});
