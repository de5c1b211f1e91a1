export const SESSION_KEY = 'session';

/** Tokens of sessions that ended here, kept only until the server has revoked them. */
export const UNREVOKED_KEY = 'unrevoked';

/** Keys with this prefix belong to the member, and are removed from the device at sign-out. */
export const MEMBER_KEY_PREFIX = 'member.';

export const CACHE_KEY_PREFIX = `${MEMBER_KEY_PREFIX}cache.1.`;
