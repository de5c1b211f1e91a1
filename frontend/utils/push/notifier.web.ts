import { DAY_MS } from '@karaoke/domain/time';
import { reportCrash } from '../crash-reports';
import type { NotificationAccess, Notifier, PushListener, PushMessage } from './push-service';

/** A longer delay would overflow the timer, which then fires at once. */
const LONGEST_WAIT_MS = 24 * DAY_MS;
const ACCESS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

const listeners = new Set<PushListener>();
const shown = new Set<Notification>();
let timers: ReturnType<typeof setTimeout>[] = [];

async function access(): Promise<NotificationAccess> {
  return 'Notification' in window ? ACCESS[Notification.permission] : 'blocked';
}

async function show({ title, body, topic }: PushMessage): Promise<void> {
  const options = { body, icon: '/icons/icon-192.png' };
  const tell = (wasTapped: boolean): void => listeners.forEach((listener) => listener(topic, wasTapped));
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      tell(true);
    };
    shown.add(notification);
  } catch {
    // On phones, only a service worker may show one.
    await (await navigator.serviceWorker.ready).showNotification(title, options);
  }
  tell(false);
}

/** A page cannot hand a reminder to the system, so reminders come only while it is open. */
export const notifier: Notifier = {
  access,
  show,

  async askAccess() {
    if ((await access()) === 'askable') await Notification.requestPermission();
    return access();
  },

  async schedule(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders
      .filter(({ at }) => at - Date.now() < LONGEST_WAIT_MS)
      .map((reminder) => setTimeout(() => void show(reminder).catch(reportCrash), reminder.at - Date.now()));
  },

  async dismissAll() {
    const worker = await navigator.serviceWorker?.getRegistration();
    for (const notification of [...shown, ...((await worker?.getNotifications?.()) ?? [])])
      notification.close();
    shown.clear();
  },

  listen(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
