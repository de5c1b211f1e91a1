import type { Handlers } from '../http/call';
import { currentToken } from './tokens';

export const cardHandlers = {
  'POST /me/card-token': ({ db, profile, now }) => currentToken(db, profile.id, now),
} satisfies Partial<Handlers>;
