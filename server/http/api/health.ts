import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../../context';
import { ping } from '../../db/signals';
import type { On } from './bind-route';
import { databaseOutage } from '../errors';

const PATIENCE_MS = 3_000;

export function healthRoutes(on: On, { db }: Context): void {
  // Callers share one query, since this route has no rate limit.
  let probe: Promise<boolean> | undefined;

  on('GET /health', async () => {
    probe ??= Promise.race([ping(db).then(() => true), pause(PATIENCE_MS, false, { ref: false })])
      .catch(() => false)
      .finally(() => (probe = undefined));
    if (!(await probe)) throw databaseOutage();
    return { status: 'ok' as const };
  });
}
