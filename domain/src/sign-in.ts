import { checkAttempts, within } from './attempts';
import { SIGN_IN } from './limits';
import { DAY_MS, type Instant, MINUTE_MS, SECOND_MS } from './time';

/** What is remembered about one address, whether or not it belongs to a member. */
export interface SignInState {
  /** The last day's codes, oldest first. A used code loses its hash. */
  codes: { hash: string | null; sentAt: Instant }[];
  wrongTries: Instant[];
}

const SENDING = [
  { count: 1, withinMs: SIGN_IN.resendSeconds * SECOND_MS },
  { count: SIGN_IN.codesPerDay, withinMs: DAY_MS },
];

const GUESSING = [
  { count: SIGN_IN.wrongTriesPerTenMinutes, withinMs: 10 * MINUTE_MS },
  { count: SIGN_IN.wrongTriesPerDay, withinMs: DAY_MS },
];

export function addCode(state: SignInState, hash: string, now: Instant): SignInState {
  const sentAts = within(
    state.codes.map(({ sentAt }) => sentAt),
    DAY_MS,
    now,
  );
  checkAttempts(sentAts, SENDING, now);
  return {
    ...state,
    codes: [...state.codes.filter(({ sentAt }) => sentAts.includes(sentAt)), { hash, sentAt: now }],
  };
}

/** Forgets a code that could not be mailed, so that the member may ask again at once. */
export function dropCode(state: SignInState, hash: string): SignInState {
  return { ...state, codes: state.codes.filter((code) => code.hash !== hash) };
}

export function tryCode(
  state: SignInState,
  hash: string,
  now: Instant,
): { state: SignInState; accepted: boolean } {
  checkAttempts(state.wrongTries, GUESSING, now);
  const match = state.codes
    .slice(-SIGN_IN.liveCodes)
    .find((code) => code.hash === hash && now < code.sentAt + SIGN_IN.codeMinutes * MINUTE_MS);
  if (!match)
    return {
      accepted: false,
      state: { ...state, wrongTries: [...within(state.wrongTries, DAY_MS, now), now] },
    };
  const codes = state.codes.map((code) => (code === match ? { ...code, hash: null } : code));
  return { accepted: true, state: { ...state, codes } };
}
