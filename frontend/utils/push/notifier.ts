import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { NotificationAccess, Notifier, PushMessage, PushTopic } from './push-service';

const CHANNEL_ID = 'reminders';

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither a notification nor its permission prompt without a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('account.push.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function accessOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

async function post(
  { title, body, topic }: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: topic, sound: true },
    trigger,
  });
}

function topicOf({ request }: Notifications.Notification): PushTopic {
  return request.content.data as PushTopic;
}

export const notifier: Notifier = {
  access: async () => accessOf(await Notifications.getPermissionsAsync()),

  async askAccess() {
    await openChannel();
    return accessOf(await Notifications.requestPermissionsAsync());
  },

  show: (message) => post(message, { channelId: CHANNEL_ID }),

  async schedule(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    for (const reminder of reminders)
      await post(reminder, { type, date: reminder.at, channelId: CHANNEL_ID });
  },

  async dismissAll() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },

  listen(listener) {
    const tapped = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener(topicOf(notification), true);
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => listener(topicOf(notification), false)),
      Notifications.addNotificationResponseReceivedListener(tapped),
    ];
    // The tap that started the app came before anything listened.
    const opening = Notifications.getLastNotificationResponse();
    if (opening) tapped(opening);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
