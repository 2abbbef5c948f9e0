import type { StatementFile } from '../../../core/contract/bank-statements';
import { readInThread } from '../read-in-thread';
import { FileError, type Reason } from '../tables/reasons';
import type { StatementOptions } from '.';
import { type Damage, DamagedStatement } from './damage';

export interface Upload extends StatementOptions {
  name: string;
  base64: string;
}

/** An error would lose its class between threads, so what is wrong with a file travels as plain data. */
export type Reading = { file: StatementFile } | { damage: Damage } | { reason: Reason };

export function asReading(error: unknown): Reading {
  if (error instanceof DamagedStatement) return { damage: error.damage };
  if (error instanceof FileError) return { reason: { key: error.key, values: error.values } };
  throw error;
}

export function readUpload(upload: Upload): Promise<Reading> {
  return readInThread(
    'dist/statement-worker.cjs',
    { workerData: upload },
    ({ receive }) => receive() as Promise<Reading>,
  ).catch(asReading);
}
