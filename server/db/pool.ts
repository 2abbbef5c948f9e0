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

const pools = new WeakMap<Db, pg.Pool>();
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

export function isPool(db: Db): boolean {
  return pools.has(db);
}

/** Borrows one of a pool's connections for `work`. */
export function withConnection<Result>(pool: Db, work: (connection: Db) => Promise<Result>): Promise<Result> {
  return borrow(pools.get(pool)!, work);
}

async function borrow<Result>(
  pool: pg.Pool,
  work: (connection: Db, closeIfSilent: (error: unknown) => never) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const connection = connectionsByClient.get(client) ?? drizzleOn(client);
  connectionsByClient.set(client, connection);
  const closeIfSilent = (error: unknown): never => {
    if (isDatabaseUnavailable(error)) void client.end();
    throw error;
  };
  try {
    return await work(connection, closeIfSilent).catch(closeIfSilent);
  } finally {
    client.release();
  }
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
      const steps: (() => void)[] = [];
      const result = await borrow(pool, (connection, closeIfSilent) =>
        connection.transaction(async (tx) => {
          connectionsByTransaction.set(tx, connection);
          stepsAfterCommit.set(tx, steps);
          // Closing the connection rolls back too, where a ROLLBACK would wait for the same silent database.
          return Promise.resolve(work(tx)).catch(closeIfSilent);
        }, config),
      );
      for (const step of steps) step();
      return result;
    });
  const db = Object.assign(drizzleOn(pool), { transaction });
  pools.set(db, pool);
  return db;
}
