import { act } from '@testing-library/react-native';

/** The system's notification centre, behind the parts of expo-notifications that the app calls. */

interface Request {
  content: { title: string; body: string; data: object };
  trigger: { type?: 'date'; date?: number; channelId?: string };
}

const fresh = () => ({
  status: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the member answers to the system's prompt, which is shown once. */
  answer: 'granted' as 'granted' | 'denied',
  channels: [] as string[],
  scheduled: [] as Request[],
  shown: [] as Request[],
  lastTap: null as { notification: { request: Request } } | null,
});

export const centre = fresh();
const tapListeners = new Set<(response: object) => void>();

export function resetNotifications() {
  Object.assign(centre, fresh());
}

export async function tapNotification(request: Request) {
  const response = (centre.lastTap = { notification: { request } });
  await act(async () => tapListeners.forEach((listener) => listener(response)));
}

const permission = async () => ({
  status: centre.status,
  granted: centre.status === 'granted',
  canAskAgain: centre.status !== 'denied',
});

export const expoNotifications = {
  __esModule: true,
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id: string) => void centre.channels.push(id),
  getPermissionsAsync: permission,
  requestPermissionsAsync() {
    if (centre.status === 'undetermined') centre.status = centre.answer;
    return permission();
  },
  async scheduleNotificationAsync(request: Request) {
    const { type, channelId = '' } = request.trigger;
    if (process.env.EXPO_OS === 'android' && !centre.channels.includes(channelId))
      throw new Error('No such channel');
    (type ? centre.scheduled : centre.shown).push(request);
  },
  cancelAllScheduledNotificationsAsync: async () => void (centre.scheduled = []),
  dismissAllNotificationsAsync: async () => void (centre.shown = []),
  getLastNotificationResponse: () => centre.lastTap,
  clearLastNotificationResponse: () => void (centre.lastTap = null),
  addNotificationReceivedListener: () => ({ remove: () => undefined }),
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
