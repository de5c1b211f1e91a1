import type { DeviceSetting } from '@karaoke/domain/contract';
import { readCached, setCached } from '@/store/cache';
import { useNotificationAccess, usePushState } from '@/store/push';
import { sessionToken } from '@/store/session';
import { api } from '../api';
import { reportCrash } from '../crash-reports';
import { oneAtATime } from '../one-at-a-time';
import { localPush } from './local-push';
import { notifier } from './notifier';

const SIGN_OUT_WAIT_MS = 2000;

const inTurn = oneAtATime();

/** The API replaces the whole record, so each change is laid over a fresh copy. */
export function saveDeviceSettings(changes: Partial<DeviceSetting>): Promise<void> {
  const token = sessionToken();
  return inTurn(async () => {
    const stored = await api('GET /me/device-settings');
    if (token !== sessionToken()) return;
    const saved = await api('PUT /me/device-settings', { body: { ...stored, ...changes } });
    if (token === sessionToken()) setCached('GET /me/device-settings', saved);
  });
}

/** Tells the server this device's push id. If it cannot be told now, the next resume tries again. */
export async function registerDevice(): Promise<void> {
  const pushId = await localPush.register();
  if (pushId && pushId !== readCached('GET /me/device-settings')?.pushId) {
    await saveDeviceSettings({ pushId }).catch(() => undefined);
  }
}

/** Before signing out. The member waits a moment for it at most. */
export async function releaseDevice(): Promise<void> {
  const { pushId } = usePushState.getState();
  if (!pushId || pushId !== readCached('GET /me/device-settings')?.pushId) return;
  await Promise.race([
    saveDeviceSettings({ pushId: null }).catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, SIGN_OUT_WAIT_MS)),
  ]);
}

/** Shows the system's prompt if it still can, and says whether notifications are allowed. */
export async function allowNotifications(): Promise<boolean> {
  const access = await notifier.askAccess();
  useNotificationAccess.setState({ access });
  registerDevice().catch(reportCrash);
  return access === 'granted';
}

/** After a booking, when the reason for the prompt is plain. */
export function offerReminders(): void {
  const isWanted = readCached('GET /me/device-settings')?.notifyBookings !== false;
  if (isWanted && useNotificationAccess.getState().access !== 'granted')
    allowNotifications().catch(reportCrash);
}
