import { sql } from 'drizzle-orm';

/** A deleted member's grants are gone, while their paid bills stay. */
const grantsAreUsedOnce = sql`
  with uses as (
    select coupon ->> 'code' as code, member_id, count(*) as bills, string_agg(bill_id::text, ', ') as bill_ids,
      bool_or(closed) as closed
    from bill_members join bills on bills.id = bill_id join point_accounts using (member_id)
    where coupon is not null and status = 'paid'
    group by 1, 2
  )
  select format('Member %s: %s', member_id, case
    when bills > 1 then format('one coupon paid the bills %s', bill_ids)
    when bills = 1 then format('the coupon of bill %s is not marked as used', bill_ids)
    else format('the coupon %s is marked as used, but no paid bill has it', coupon_id) end)
  from uses full join (select * from coupon_grants where used_at is not null) used using (code, member_id)
  where bills > 1 or bills is null or (used_at is null and not closed)`;

const generalCouponsAreGrantedOnce = sql`
  select format('Member %s: was given the coupon %s %s times', member_id, coupon_id, count(*))
  from coupon_grants where perk_of_rank_id is null
  group by member_id, coupon_id having count(*) > 1`;

const billsHaveOneCoupon = sql`
  select format('Bill %s: has %s coupons', bill_id, count(*))
  from bill_members where coupon is not null
  group by bill_id having count(*) > 1`;

export const COUPON_CHECKS = [grantsAreUsedOnce, generalCouponsAreGrantedOnce, billsHaveOneCoupon];
