import { setTimeout as pause } from 'node:timers/promises';
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { OperatorError } from '../config/operator-error';
import { isServerMode, type OpenMode, prepareDatabase } from './migrate';
import { drizzleOn, pooledDb } from './pool';
import { createListener } from './postgres-listener';
import { notify } from './signals';
import type { Database } from './types';

const POOL_SIZE = 10;
const CONNECT_LIMIT_MS = 10_000;
const STATEMENT_LIMIT_MS = 15_000;
const CLOSE_LIMIT_MS = 2_000;

// These are set after connecting, because PgBouncer refuses them as start-up parameters.
// JIT is off since compiling a query costs more than any of ours takes to run.
const SESSION_SETTINGS = `set jit = off; set timezone = 'UTC';`;
const REQUEST_LIMITS = `set statement_timeout = ${STATEMENT_LIMIT_MS}; set idle_in_transaction_session_timeout = '60s';`;

export async function openPostgres(url: string, mode: OpenMode): Promise<Database> {
  const connection: pg.ClientConfig = {
    connectionString: url,
    application_name: 'store-delivery',
    connectionTimeoutMillis: CONNECT_LIMIT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  await prepareWithoutTimeLimits(connection, mode);
  // A backup or a restore of a large shop takes longer than a request may.
  const servesRequests = isServerMode(mode);
  const pool = new pg.Pool({
    ...connection,
    max: POOL_SIZE,
    idleTimeoutMillis: 300_000,
    // A frozen database cannot enforce its own limit, so we stop waiting a moment after it should have.
    query_timeout: servesRequests ? STATEMENT_LIMIT_MS + 1_000 : undefined,
    onConnect: (client) => client.query(SESSION_SETTINGS + (servesRequests ? REQUEST_LIMITS : '')),
  });
  const listener = createListener({ ...connection, query_timeout: CONNECT_LIMIT_MS });
  return {
    db: pooledDb(pool),
    listen: listener.listen,
    async close() {
      // A frozen database never confirms that a connection is closed.
      const closed = Promise.all([listener.close(), pool.end()]);
      await Promise.race([closed, pause(CLOSE_LIMIT_MS, undefined, { ref: false })]);
    },
  };
}

/** A pooler in transaction mode accepts LISTEN and then drops what it hears, so order streams would stay silent. */
export async function requireNotifications({ db, listen }: Database): Promise<void> {
  const channel = 'listen_check';
  const heard = new Promise<boolean>((resolve, reject) => {
    const send = (): Promise<void> => notify(db, channel, '').catch(reject);
    listen(channel, () => resolve(true), send).then(send, reject);
  });
  if (await Promise.race([heard, pause(CONNECT_LIMIT_MS, false, { ref: false })])) return;
  throw new OperatorError(
    'The database at DATABASE_URL passes on no notifications. Connect directly, or put its pooler in session mode.',
  );
}

async function connect(connection: pg.ClientConfig): Promise<pg.Client> {
  try {
    const client = new pg.Client(connection);
    await client.connect();
    return client;
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot connect to the database at DATABASE_URL: ${message || code}${adviceFor(code)}`);
  }
}

function adviceFor(errorCode: string): string {
  if (errorCode === 'ERR_INVALID_URL') return '. Percent-encode the password.';
  if (!/SELF_SIGNED|UNABLE_TO_(VERIFY|GET_ISSUER)/.test(errorCode)) return '';
  return '. Name the file of its certificate authority, as in ?sslmode=verify-full&sslrootcert=/path/to/ca.pem';
}

async function prepareWithoutTimeLimits(connection: pg.ClientConfig, mode: OpenMode): Promise<void> {
  const client = await connect(connection);
  try {
    await client.query(SESSION_SETTINGS);
    const { server_encoding: encoding } = (await client.query('show server_encoding')).rows[0];
    // SQL_ASCII keeps whatever bytes it is given.
    if (!['UTF8', 'SQL_ASCII'].includes(encoding)) {
      throw new OperatorError(`The database at DATABASE_URL stores ${encoding}. Make one with ENCODING 'UTF8'.`);
    }
    await prepareDatabase(drizzleOn(client), mode);
  } catch (error) {
    if (!(error instanceof DrizzleQueryError)) throw error;
    throw new OperatorError(
      `Cannot set up the database at DATABASE_URL: ${error.cause?.message}. The role must own it, and nothing else may use it.`,
    );
  } finally {
    await client.end();
  }
}
