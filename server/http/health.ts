import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { On } from './bind-route';

const PATIENCE_MS = 3_000;

export function healthRoutes(on: On, { db }: Context): void {
  // Callers share one query, since this route has no rate limit.
  let probe: Promise<boolean> | undefined;

  on('GET /health', async () => {
    probe ??= Promise.race([db.execute(sql`select 1`).then(() => true), pause(PATIENCE_MS, false, { ref: false })])
      .catch(() => false)
      .finally(() => (probe = undefined));
    if (!(await probe)) throw new Refusal('unavailable', 'The database does not answer');
    return { status: 'ok' as const };
  });
}
