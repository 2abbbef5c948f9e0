import { type SQL, sql } from 'drizzle-orm';
import type { Reply } from '../../../core/contract';
import type { Db } from '../../db/types';

const EXAMPLES_MAX = 20;

/** Each rule's query gives the ids of the records that break it. It is one statement, so it sees one moment. */
const RULES: Record<string, SQL> = {
  'Each balance is the sum of its entries, and never negative': sql`
    select id from (
      select *, sum(amount_cents) over running as summed, row_number() over running as counted
      from wallet_entries window running as (partition by user_id order by position)
    ) entries where balance_cents <> summed or summed < 0 or position <> counted`,

  'Each top-up in a wallet is a card charge of that amount': sql`
    select e.id from wallet_entries e left join charges c on c.id = e.id and c.state = 'succeeded'
    where e.type = 'topup' and c.amount_cents is distinct from e.amount_cents`,

  'Each charged top-up reached the wallet or is refunded': sql`
    select id from charges c where purpose = 'topup' and state = 'succeeded'
      and not exists (select from wallet_entries e where e.id = c.id)
      and not exists (select from debts d where d.charge_id = c.id and d.kind = 'refund')`,

  "Each order's total is its lines plus the delivery fee": sql`
    select id from orders where total_cents <> delivery_fee_cents + (
      select sum((line->>'unitPrice')::numeric * 100 * (line->>'qty')::bigint) from jsonb_array_elements(lines) line)`,

  'Each paid order holds exactly its total, and any other holds nothing': sql`
    with movements as (
      select order_id, -amount_cents as cents from wallet_entries where order_id is not null
      union all select order_id, amount_cents from charges where state = 'succeeded'
      union all select c.order_id, -d.amount_cents from debts d join charges c on c.id = d.charge_id
    )
    select id from orders left join (select order_id, sum(cents) as cents from movements group by 1) held on order_id = id
    where coalesce(cents, 0) <> case when payment_state = 'paid' and paid_with <> 'till' then total_cents else 0 end`,

  'No order was completed unpaid, and no cancelled or closed one keeps money': sql`
    select id from orders where not current and total_cents > 0 and (status = 'Completed') <> (payment_state = 'paid')`,

  "Each order's status is its newest event": sql`
    select id from orders o
    where status is distinct from (select status from order_events where order_id = o.id order by position desc limit 1)`,

  'No card gets back more than it paid': sql`
    select d.id from debts d join charges c on c.id = d.charge_id
    where c.state <> 'succeeded' or d.amount_cents > c.amount_cents`,

  "Each deleted shopper's balance is booked back to their cards": sql`
    select id from profiles p where deleted_at is not null and (
      exists (select from orders where user_id = p.id and current)
      or (select coalesce(sum(amount_cents), 0) from wallet_entries where user_id = p.id and type <> 'payout')
      <> (select coalesce(sum(amount_cents), 0) from debts where user_id = p.id and kind = 'payout'))`,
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
