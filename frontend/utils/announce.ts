import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say this, after what it is saying now. A browser reads `aria-live` instead. */
export function announce(text: string): void {
  if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
