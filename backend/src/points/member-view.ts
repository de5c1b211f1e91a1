import type { Member } from '@karaoke/domain/contract';
import { type Account, expire } from '@karaoke/domain/ledger';
import { type Standing, standingOf } from '@karaoke/domain/rank';
import { toIso } from '@karaoke/domain/time';
import { eq } from 'drizzle-orm';
import { queryOne } from '../db/statements';
import type { Context, Profile } from '../http/call';
import { pointAccounts } from './tables';

type Moment = Pick<Context, 'catalog' | 'now'>;

export const ACCOUNT_COLUMNS = { balance: pointAccounts.balance, lots: pointAccounts.lots };

export const readAccount = queryOne((orm, $: { memberId: string }) =>
  orm.select(ACCOUNT_COLUMNS).from(pointAccounts).where(eq(pointAccounts.memberId, $.memberId)),
);

/** Balance and rank now, whether or not expiry has been written yet. */
export function standingAt({ catalog, now }: Moment, account: Account): Standing {
  return standingOf(catalog.ranks, expire(account, now).account);
}

export function memberView(moment: Moment, profile: Profile, account: Account): Member {
  const { id, email, displayName, phone, birthDate, memberNo, createdAt } = profile;
  return {
    id,
    email,
    displayName,
    phone,
    birthDate,
    memberNo,
    createdAt: toIso(createdAt),
    ...standingAt(moment, account),
  };
}
