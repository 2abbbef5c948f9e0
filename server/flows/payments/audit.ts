import { type SQL, sql } from 'drizzle-orm';
import type { Reply } from '../../../core/contract';
import type { Db } from '../../db/types';

const EXAMPLES_MAX = 20;

/** For each order: what was paid, what is left after all refunds, and the refunds that reports count. */
const MONEY_HELD = sql`
  select order_id, sum(paid) as paid_cents, sum(cents) as cents, sum(from_sale) as refunded_from_sale from (
    select order_id, amount_cents as paid, amount_cents as cents, 0 as from_sale
    from payments where status in ('succeeded', 'succeeded_late')
    union all select order_id, 0, -amount_cents, case when portions is null then 0 else amount_cents end from refunds
  ) movements group by order_id`;

/** Each rule's query gives the ids of the records that break it. It is one statement, so it sees one moment. */
const RULES: Record<string, SQL> = {
  'Each balance is the sum of its entries, and never negative': sql`
    select id from (
      select *, sum(amount_cents) over running as summed, row_number() over running as counted
      from wallet_entries window running as (partition by user_id order by position)
    ) entries where balance_cents <> summed or summed < 0 or position <> counted`,

  'Each wallet entry is a payment, a refund or a credit of that amount': sql`
    select e.id from wallet_entries e
    left join payments p on p.id = e.id and p.status = 'succeeded' left join refunds r on r.id = e.id
    left join wallet_credits c on c.id = e.id and c.user_id = e.user_id
    where e.type <> 'payout' and e.amount_cents is distinct from coalesce(c.amount_cents,
      case e.type when 'topup' then p.amount_cents when 'payment' then -p.amount_cents else r.amount_cents end)`,

  'Each credit from a till or the bank is in its wallet, and no more of it is undone than it gave': sql`
    (select id from wallet_credits except select id from wallet_entries)
    union select coalesce(undoes, id) from wallet_credits group by 1 having sum(amount_cents) < 0`,

  'Each booked transfer was credited in full, and no transfer is in a wallet twice': sql`
    select b.id from bank_entries b left join (
      select c.bank_entry_id, c.amount_cents, c.amount_cents + coalesce(sum(u.amount_cents), 0) as left_cents
      from wallet_credits c left join wallet_credits u on u.undoes = c.id group by c.id
    ) c on c.bank_entry_id = b.id where b.amount_cents > 0 group by b.id
    having coalesce(sum(c.left_cents), 0) > case when b.state = 'booked' then b.amount_cents else 0 end
      or (b.state = 'booked' and max(c.amount_cents) is distinct from b.amount_cents)`,

  'Each payment from a wallet, and each refund to one, is in that wallet': sql`
    select id from payments where method = 'wallet'
    union select id from refunds where method = 'wallet'
    except select id from wallet_entries`,

  'Each charged top-up reached the wallet or is refunded': sql`
    select id from payments p where purpose = 'topup' and status = 'succeeded'
      and not exists (select from wallet_entries e where e.id = p.id)
      and not exists (select from refunds r where r.payment_id = p.id and r.cause <> 'payout')`,

  "Each order's total is its lines plus the delivery fee": sql`
    select id from orders where total_cents is distinct from delivery_fee_cents + (
      select sum(unit_price_cents * qty) from order_lines where order_id = id)`,

  'Each paid order holds its final total less its refunds, and any other holds nothing': sql`
    select id from orders left join (${MONEY_HELD}) held on order_id = id
    where (coalesce(cents, 0) > 0) <> (payment_state = 'paid' and paid_cents is not null)
      or cents > 0 and case when current and settled_at is null then cents not between final_total_cents and total_cents
                            else cents + refunded_from_sale <> final_total_cents end
      or payment_state = 'paid' and paid_cents is null and final_total_cents > 0`,

  'No order was completed unpaid, and only one that a manager closed keeps money without a handover': sql`
    select id from orders where not current and final_total_cents > 0 and case
      when status = 'Completed' then payment_state in ('unpaid', 'pending')
      else payment_state = 'paid' and coalesce(closed_reason, '') not in ('not_collected', 'undeliverable') end`,

  'Reports count exactly the money that ended orders hold, less refunds on open ones': sql`
    select id from orders left join (${MONEY_HELD}) held on held.order_id = id
    left join (select order_id, sum(gross_cents) as cents from sales_entries group by 1) booked on booked.order_id = id
    where coalesce(booked.cents, 0) <> coalesce(case when current then -refunded_from_sale else held.cents end, 0)`,

  "Each store's daily sums are the sums of its sales and refunds": sql`
    select distinct store_id as id from (
      select store_id, day, method, rate, is_refund, gross_cents, deposit_cents, fee_cents, vat_cents from sales_days
      union all select store_id, date_trunc('day', at, 'UTC'), method, rate, refund_id is not null,
        -gross_cents, -deposit_cents, -fee_cents, -vat_cents from sales_entries
    ) both_ways group by store_id, day, method, rate, is_refund
    having (sum(gross_cents), sum(deposit_cents), sum(fee_cents), sum(vat_cents)) <> (0, 0, 0, 0)`,

  "Each product's held stock is what open orders hold": sql`
    with open_lines as (
      select l.* from orders o join order_lines l on l.order_id = o.id where o.current and o.settled_at is null
    )
    select id from (
      select id, held from products where held <> 0
      union all select product_id, -qty from open_lines
      union all select (substitute->>'productId')::uuid, -(substitute->>'qty')::int from open_lines
    ) holds group by id having sum(held) <> 0`,

  "Each order's status is its newest event": sql`
    select id from orders o
    where status is distinct from (select status from order_events where order_id = o.id order by position desc limit 1)`,

  'Each refund went to whatever paid, or to the till for a closed wallet': sql`
    select r.id from refunds r join payments p on p.id = r.payment_id join profiles s on s.id = r.user_id
    where r.method <> p.method and not (p.method = 'wallet' and r.method = 'till' and s.deleted_at is not null)`,

  'No payment gets back more than it paid': sql`
    select p.id from refunds r join payments p on p.id = r.payment_id group by p.id
    having p.status not in ('succeeded', 'succeeded_late') or sum(r.amount_cents) > p.amount_cents`,

  "Each deleted shopper's balance is booked back to them": sql`
    select id from profiles p where deleted_at is not null and (
      exists (select from orders where user_id = p.id and current)
      or (select coalesce(sum(amount_cents), 0) from wallet_entries where user_id = p.id and type <> 'payout')
      <> (select coalesce(sum(amount_cents), 0) from refunds where user_id = p.id and cause = 'payout')
       + (select coalesce(sum(amount_cents), 0) from manual_payouts where user_id = p.id))`,
};

export async function auditBooks(db: Db): Promise<Reply<'GET /staff/audit'>> {
  const rules = [];
  for (const [rule, breaches] of Object.entries(RULES)) {
    const rows = await db
      .select({ id: sql<string>`id` })
      .from(sql`(${breaches}) breaches`)
      .limit(EXAMPLES_MAX);
    rules.push({ rule, brokenBy: rows.map((row) => row.id) });
  }
  return { ok: rules.every(({ brokenBy }) => brokenBy.length === 0), rules };
}
