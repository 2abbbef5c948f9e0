// Only one process can open the embedded database, so `backup` asks a running server for the data. The server answers
// on a loopback port of its own, and only to a caller who can read the key that it leaves in DATA_DIR.
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, get, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../../config/operator-error';
import { streamBackup } from '../backup/write';
import type { Db } from '../types';

const HOST = '127.0.0.1';
const CONTENT_TYPE = 'application/x-store-delivery-backup';
/** A backup holds the only connection, so a caller who stops reading is cut off. */
const STALL_LIMIT_MS = 10_000;

const accessFile = (dataDir: string): string => join(dataDir, 'backup-access.json');
const digest = (text = ''): string => createHash('sha256').update(text).digest('hex');

/** Gives the function that ends the offer. */
export async function offerBackups(db: Db, dataDir: string): Promise<() => void> {
  const key = randomUUID();
  const server = createServer((request, response) => {
    if (digest(request.headers.authorization) !== digest(key)) return void response.writeHead(403).end();
    response.writeHead(200, { 'content-type': CONTENT_TYPE });
    streamBackup(db, response, (rows) => response.addTrailers({ rows })).catch(() => response.destroy());
  });
  await once(server.setTimeout(STALL_LIMIT_MS).listen(0, HOST).unref(), 'listening');
  const { port } = server.address() as AddressInfo;
  writeFileSync(accessFile(dataDir), JSON.stringify({ port, key }), { mode: 0o600, flush: true });
  return () => {
    rmSync(accessFile(dataDir), { force: true });
    server.close().closeAllConnections();
  };
}

/** Copies a running server's backup to `output`, and gives the count of rows. Undefined when no server answers. */
export async function fetchBackup(dataDir: string, output: Writable): Promise<number | undefined> {
  if (!existsSync(accessFile(dataDir))) return undefined;
  const { port, key } = JSON.parse(readFileSync(accessFile(dataDir), 'utf8')) as { port: number; key: string };
  const request = get({ host: HOST, port, agent: false, headers: { authorization: key } });
  // A killed server leaves its file behind, and by now another program may have the port.
  const [response] = (await once(request, 'response').catch(() => [])) as IncomingMessage[];
  if (response?.headers['content-type'] !== CONTENT_TYPE) return void request.destroy();
  await pipeline(response, output).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ECONNRESET' ? new OperatorError('The server stopped during the backup. Try again.') : error;
  });
  return Number(response.trailers.rows);
}
