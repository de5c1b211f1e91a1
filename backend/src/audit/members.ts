import { sql } from 'drizzle-orm';
import { KEPT_TOTALS } from '../points/outstanding';

const everyMemberHasAnOpenAccount = sql`
  select format('Member %s: %s', coalesce(members.id, account.member_id), case
    when members.id is null then 'deleted, but the account is open' else 'has no open account' end)
  from members
  full join (select member_id from point_accounts where not closed) account on account.member_id = members.id
  where members.id is null or account.member_id is null`;

const everyEntryHasAnAccount = sql`
  select format('Member %s: entry %s belongs to no account', member_id, serial)
  from point_entries entry
  where not exists (select from point_accounts account where account.member_id = entry.member_id)`;

const entriesNameTheirBill = sql`
  select format('Member %s: entry %s is %s but names no bill', member_id, serial, kind)
  from point_entries
  where kind in ('earn', 'spend', 'void') and bill_id is null`;

const totalsMatchTheAccounts = sql`
  select format('Points outstanding, %s: off by %s points and %s members', month, sum(points), sum(members))
  from (
    ${KEPT_TOTALS}
    union all select month, -points, -members from recounted_point_totals
  ) difference
  group by month having sum(points) <> 0 or sum(members) <> 0`;

export const MEMBER_CHECKS = [
  everyMemberHasAnOpenAccount,
  everyEntryHasAnAccount,
  entriesNameTheirBill,
  totalsMatchTheAccounts,
];
