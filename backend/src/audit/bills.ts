import { type SQL, sql } from 'drizzle-orm';

function receiptFigure(section: 'total' | 'payment', field: string): SQL {
  return sql.raw(`(receipt -> '${section}' ->> '${field}')::bigint`);
}

const TOTAL_YEN = receiptFigure('total', 'totalYen');
const POINTS_USED = receiptFigure('payment', 'pointsUsed');

/**
 * Each member's part in a bill beside their entries for it. A deleted member's account takes no entries, so a
 * void skips it, and a corrected copy records their claim as 0.
 */
const partsMatchTheLedger = sql`
  with ledger as (
    select bill_id, member_id,
      -sum(points) filter (where kind = 'spend') as spent,
      sum(points) filter (where kind = 'earn') as earned,
      count(*) filter (where kind = 'void') as undone,
      greatest(count(*) filter (where kind = 'spend'), count(*) filter (where kind = 'earn')) as repeats
    from point_entries where bill_id is not null group by bill_id, member_id
  ), judged as (
    select bill_id, member_id, case
      when status is null then 'has entries, but there is no such bill'
      when status = 'open' and repeats is not null then 'has entries, but the bill is open'
      when repeats > 1 then 'spent or earned more than once'
      when coalesce(spent_points, 0) <> coalesce(spent, 0) then
        format('spent %s by the bill but %s by the ledger', coalesce(spent_points, 0), coalesce(spent, 0))
      when earned_points is distinct from earned and not (closed and earned is null and earned_points = 0) then
        format('earned %s by the bill but %s by the ledger',
          coalesce(earned_points::text, 'nothing'), coalesce(earned::text, 'nothing'))
      when earned <> ${TOTAL_YEN} * coalesce(multiplier_hundredths, 0) / 10000 then
        format('earned %s, which is not what the total gives at their rate', earned)
      when undone > (status = 'voided')::int then 'was undone more often than the bill was voided'
      when undone = 0 and status = 'voided' and not closed then 'was not undone by the void'
    end as fault
    from bill_members
    full join ledger using (bill_id, member_id)
    left join bills on bills.id = bill_id
    left join point_accounts using (member_id)
  )
  select format('Bill %s: member %s %s', bill_id, member_id, fault) from judged where fault is not null`;

const paidBillsAddUp = sql`
  with parts as (
    select bill_id, sum(spent_points) as spent,
      count(*) filter (where listed or earned_points is not null) as holders
    from bill_members group by bill_id
  ), figures as (
    select id, places, receipt is null as blank, ${TOTAL_YEN} as total, ${POINTS_USED} as used,
      coalesce(spent, 0) as spent, holders,
      ${receiptFigure('total', 'roomYen')} + ${receiptFigure('total', 'itemsYen')}
        - ${receiptFigure('total', 'manualDiscountYen')}
        - coalesce((receipt -> 'total' -> 'coupon' ->> 'yen')::bigint, 0) as lines,
      (select coalesce(sum((tender ->> 'yen')::bigint), 0)
        from jsonb_array_elements(receipt -> 'payment' -> 'tenders') tender) as tendered
    from bills left join parts on parts.bill_id = bills.id
    where status <> 'open'
  ), judged as (
    select id, case
      when blank or places is null then 'was paid but has no receipt'
      when holders > places then format('has %s claims or kept places but only %s places', holders, places)
      when lines <> total then format('the total is %s but its lines come to %s', total, lines)
      when used <> spent then format('the receipt shows %s points but its members put in %s', used, spent)
      when tendered + used <> total then
        format('the total is %s but tenders and points come to %s', total, tendered + used)
    end as fault
    from figures
  )
  select format('Bill %s: %s', id, fault) from judged where fault is not null`;

/** Were the original and its copy both to stand, one visit would earn twice. */
const correctedBillsAreVoided = sql`
  select format('Bill %s: corrects bill %s, which is not voided', copy.id, copy.correction_of_id)
  from bills copy left join bills original on original.id = copy.correction_of_id
  where copy.correction_of_id is not null and original.status is distinct from 'voided'`;

/** A code leads to its own bill until a corrected copy is paid, and from then on to the same bill as the copy's. */
const codesLeadToTheirBills = sql`
  with printed as (
    select id, correction_of_id, claim_codes.bill_id as leads_to
    from bills left join claim_codes on claim_codes.code = bills.claim_code
    where status <> 'open'
  )
  select format('Bill %s: its claim code does not lead to it or to its corrected copy', printed.id)
  from printed left join printed copy on copy.correction_of_id = printed.id
  where printed.leads_to is distinct from coalesce(copy.leads_to, printed.id)`;

export const BILL_CHECKS = [
  partsMatchTheLedger,
  paidBillsAddUp,
  correctedBillsAreVoided,
  codesLeadToTheirBills,
];
