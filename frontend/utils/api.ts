import { createApi } from '@karaoke/client/api';
import { noteServerTime } from '@/store/clock';
import { setOffline } from '@/store/connection';
import { endSession, sessionToken } from '@/store/session';
import { showToast } from '@/store/toast';
import { API_ORIGIN } from './api-origin';
import { noteFailedCall } from './crash-reports';
import { i18n } from './i18n';

const PROBE = 'GET /chain';

export const api = createApi({
  origin: API_ORIGIN,
  getToken: sessionToken,
  onAnswer(serverTime) {
    noteServerTime(serverTime);
    setOffline(false);
  },
  onFailure(error, token) {
    noteFailedCall(error);
    if (error.code === 'unauthorized' && token && token === sessionToken()) {
      void endSession();
      showToast(i18n.t('failures.unauthorized'), 'info');
    }
    // One dropped reply is not an outage, so a second call has to confirm it.
    if (error.code === 'timeout' || (error.code === 'network' && error.route === PROBE)) setOffline(true);
    else if (error.code === 'network') probeConnection();
  },
});

let isProbing = false;

/** Asks the API anything at all; the handlers above draw the conclusion. */
export function probeConnection(): void {
  if (isProbing) return;
  isProbing = true;
  void api(PROBE)
    .catch(() => undefined)
    .finally(() => (isProbing = false));
}
