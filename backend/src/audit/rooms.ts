import { sql } from 'drizzle-orm';

/** Overlaps need no check: the table refuses them. */
const holdsMatchTheirHolders = sql`
  with holders as (
    select 'Booking' as kind, id, branch_id, room_id, start_at, minutes
    from bookings where status in ('confirmed', 'changed')
    union all
    select 'Bill', id, branch_id, room_id,
      timestamptz 'epoch' + (stays -> 0 ->> 'startedAt')::bigint * interval '1 millisecond', planned_minutes
    from bills where status = 'open' and room_id is not null
  )
  select case
    when id is null then
      format('Room %s at %s: held for %s, which is no awaited booking or open bill',
        hold.room_id, hold.branch_id, holder_id)
    when holder_id is null then format('%s %s: holds no room', kind, id)
    else format('%s %s: its hold is for another room or time', kind, id) end
  from holders full join room_holds hold on hold.holder_id = holders.id
  where (holders.branch_id, holders.room_id, holders.start_at,
      holders.start_at + minutes * interval '1 minute', kind = 'Bill')
    is distinct from (hold.branch_id, hold.room_id, hold.start_at, hold.end_at, hold.lapses_at is null)`;

const checkInsMatchTheirBills = sql`
  select format('Booking %s: is %s, but its bill is %s',
    coalesce(bookings.id, booking_id), coalesce(bookings.status, 'missing'), coalesce(bill.status, 'missing'))
  from bookings
  full join (select booking_id, status from bills where booking_id is not null) bill on booking_id = bookings.id
  where case
    when bill.status is null then bookings.status = 'checkedIn'
    when bill.status = 'open' then bookings.status is distinct from 'checkedIn'
    else bookings.status is distinct from 'completed' end`;

export const ROOM_CHECKS = [holdsMatchTheirHolders, checkInsMatchTheirBills];
