import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Db } from './types';

const OUTAGE_CODE =
  /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08...|53300|57014|57P0[123])$/;
/** node-postgres gives these errors no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable|Query read timeout)/;

/** Whether an error means that the database does not answer just now, not that the server has a fault. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(error.message) || isDatabaseUnavailable(error.cause);
}

const connectionsByClient = new WeakMap<pg.PoolClient, Db>();
const connectionsByTransaction = new WeakMap<Db, Db>();

/** For a transaction, the pooled connection that it runs on, which outlives it. Otherwise `db` itself. */
export function connectionOf(db: Db): Db {
  return connectionsByTransaction.get(db) ?? db;
}

const stepsAfterCommit = new WeakMap<Db, (() => void)[]>();

/** Runs `step` once the transaction has committed, and never if it fails. Outside a transaction it runs at once. */
export function afterCommit(db: Db, step: () => void): void {
  const steps = stepsAfterCommit.get(db);
  if (steps) steps.push(step);
  else step();
}

export function drizzleOn(client: pg.Pool | pg.PoolClient | pg.Client): Db {
  return drizzle({ client, casing: 'snake_case' });
}

type Scheduler = <Result>(run: () => Promise<Result>) => Promise<Result>;

/**
 * Drizzle on a pool. We borrow each transaction's connection ourselves, so that prepared statements can be kept for it,
 * and so that it returns to the pool even when BEGIN fails. `schedule` decides when a transaction starts.
 */
export function pooledDb(pool: pg.Pool, schedule: Scheduler = (run) => run()): Db {
  // The pool drops a connection that dies, and its query fails. An error event with no listener would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));

  const transaction: Db['transaction'] = (work, config) =>
    schedule(async () => {
      const client = await pool.connect();
      const connection = connectionsByClient.get(client) ?? drizzleOn(client);
      connectionsByClient.set(client, connection);
      // Closing the connection rolls back too, where a ROLLBACK would wait for the same silent database.
      const closeIfSilent = (error: unknown): never => {
        if (isDatabaseUnavailable(error)) void client.end();
        throw error;
      };
      const steps: (() => void)[] = [];
      const result = await connection
        .transaction(async (tx) => {
          connectionsByTransaction.set(tx, connection);
          stepsAfterCommit.set(tx, steps);
          return Promise.resolve(work(tx)).catch(closeIfSilent);
        }, config)
        .catch(closeIfSilent)
        .finally(() => client.release());
      for (const step of steps) step();
      return result;
    });
  return Object.assign(drizzleOn(pool), { transaction });
}
