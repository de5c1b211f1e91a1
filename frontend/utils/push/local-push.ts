import { useNotificationAccess, usePushState } from '@/store/push';
import { onSessionEnd, sessionToken } from '@/store/session';
import { reportCrash } from '../crash-reports';
import { newIdempotencyKey } from '../idempotency-key';
import { oneAtATime } from '../one-at-a-time';
import { notifier } from './notifier';
import type { Notifier, PushService } from './push-service';

// In order, so that no reminder is set after the sign-out that should have removed it.
const inTurn = oneAtATime();

/** Push without a vendor: the device raises its own notifications. */
export const localPush: PushService & Pick<Notifier, 'show' | 'schedule'> = {
  async register() {
    const [access] = await Promise.all([notifier.access(), usePushState.hydrated]);
    useNotificationAccess.setState({ access });
    if (access !== 'granted' || !sessionToken()) return null;
    const pushId = usePushState.getState().pushId ?? `local-${newIdempotencyKey()}`;
    usePushState.setState({ pushId });
    return pushId;
  },

  unregister() {
    usePushState.setState({ pushId: null });
    return inTurn(() => notifier.schedule([]).then(notifier.dismissAll));
  },

  onMessage: notifier.listen,
  show: (message) => inTurn(() => notifier.show(message)),
  schedule: (reminders) => inTurn(() => notifier.schedule(reminders)),
};

function forgetMember(): void {
  localPush.unregister().catch(reportCrash);
}

onSessionEnd(forgetMember);
// This code loads after the app starts, so the session may have ended without it.
if (!sessionToken()) forgetMember();
