import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text variant="section" heading={2} style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable
            aria-label={`${title}: ${action.label}`}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" color={colors.brandText}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center', marginVertical: -spacing.sm },
});
