import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../config/operator-error';
import { migrateDatabase, type OpenMode } from './migrate';
import { createListener } from './postgres-listener';
import type { Database } from './types';

const POOL_SIZE = 10;

export async function openPostgres(url: string, mode: OpenMode): Promise<Database> {
  const connection: pg.ClientConfig = {
    connectionString: url,
    application_name: 'store-delivery',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Compiling a query costs more than any of ours takes to run.
    options: '-c jit=off -c timezone=UTC',
  };
  await migrateUnderLock(connection, mode);
  const pool = createPool(connection);
  const listener = createListener(connection);
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    listen: listener.listen,
    async close() {
      await Promise.all([listener.close(), pool.end()]);
    },
  };
}

async function connect(connection: pg.ClientConfig): Promise<pg.Client> {
  const client = new pg.Client(connection);
  await client.connect();
  return client;
}

async function migrateUnderLock(connection: pg.ClientConfig, mode: OpenMode): Promise<void> {
  const client = await connect(connection).catch((error: NodeJS.ErrnoException) => {
    const advice = error.code === 'ERR_INVALID_URL' ? '. Percent-encode the password.' : '';
    throw new OperatorError(`Cannot connect to the database at DATABASE_URL: ${error.message || error.code}${advice}`);
  });
  try {
    const { server_encoding: encoding } = (await client.query('show server_encoding')).rows[0];
    // SQL_ASCII keeps whatever bytes it is given.
    if (!['UTF8', 'SQL_ASCII'].includes(encoding)) {
      throw new OperatorError(`The database at DATABASE_URL stores ${encoding}. Make one with ENCODING 'UTF8'.`);
    }
    await client.query(`select pg_advisory_lock(hashtext('store-delivery migrations'))`);
    const db = drizzle({ client, casing: 'snake_case' });
    await migrateDatabase(db, mode, (config) => migrate(db, config));
  } catch (error) {
    if (!(error instanceof DrizzleQueryError)) throw error;
    throw new OperatorError(
      `Cannot set up the database at DATABASE_URL: ${error.cause?.message}. The role must own it, and nothing else may use it.`,
    );
  } finally {
    await client.end();
  }
}

function createPool(connection: pg.ClientConfig): pg.Pool {
  const pool = new pg.Pool({
    ...connection,
    max: POOL_SIZE,
    idleTimeoutMillis: 300_000,
    statement_timeout: 30_000,
    idle_in_transaction_session_timeout: 60_000,
  });
  const lent = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  // The pool drops an idle connection that dies. Without a listener the error would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    // Drizzle keeps a connection whose BEGIN failed, so each database restart could shrink the pool for good.
    client.on('error', (error) => {
      if (!lent.has(client)) return;
      client.release(error);
      client.release = () => {};
    });
  });
  return pool;
}
