import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Lets the member feel an outcome in a loud room. A phone without a motor stays still. */
export function buzz(outcome: keyof typeof NotificationFeedbackType): void {
  notificationAsync(NotificationFeedbackType[outcome]).catch(() => undefined);
}
