/**
 * The web's splash screen for the card: a script of its own, a thirtieth of the app's size, which shows the
 * member's code while the app is still downloading or starting. The app removes it once it has drawn.
 */
import { colors, radii, spacing } from '@karaoke/client/tokens';
import type { CardToken } from '@karaoke/domain/contract';
import { toString as drawQr } from 'qrcode';
import type { Session } from '../store/session';
import { CACHE_KEY_PREFIX, SESSION_KEY } from '../store/storage-keys';
import { cardStanding } from '../utils/card-standing';

const TOKEN_KEY = `${CACHE_KEY_PREFIX}POST /me/card-token`;

function saved<Value>(key: string): Value | null {
  return JSON.parse(localStorage.getItem(key) ?? 'null') as Value | null;
}

async function cardToken(session: Session): Promise<CardToken | null> {
  const token = saved<CardToken>(TOKEN_KEY);
  // An old code needs its warning, which only the app can word.
  if (token && cardStanding(token, Date.now()) !== 'mayBeExpired') return token;
  const headers = { authorization: `Bearer ${session.token}` };
  const answer = await fetch('/api/v1/me/card-token', { method: 'POST', headers });
  return answer.ok ? ((await answer.json()) as CardToken) : null;
}

async function showCard(splash: HTMLElement, session: Session): Promise<void> {
  const token = await cardToken(session);
  if (!token || !splash.isConnected) return;
  // The app starts from this token, so the code never blinks at the handover.
  localStorage.setItem(TOKEN_KEY, JSON.stringify(token));
  splash.style.cssText = `position: fixed; inset: 0; z-index: 1; display: grid; place-items: center; background: ${colors.page}`;
  splash.innerHTML = `
    <div style="width: min(78vw, 332px); padding: 48px ${spacing.xl}px; border-radius: ${radii.tile}px; background: ${colors.brand}">
      <div style="display: grid; overflow: hidden; border-radius: ${radii.card}px">${await drawQr(token.token, { type: 'svg' })}</div>
    </div>`;
}

const splash = document.getElementById('splash');
const session = saved<Session>(SESSION_KEY);
// Whatever fails here, the app meets again and explains.
if (splash && session?.hasProfile && location.pathname === '/card')
  showCard(splash, session).catch(() => undefined);
