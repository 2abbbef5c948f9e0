import { readFile, stat } from 'node:fs/promises';
import { OperatorError } from '../config/operator-error';
import { type NamedFile, refuseLargeFile } from '../formats/tables/decode-text';

/** Reads a file that the operator named, after checking its size. */
export async function readNamedFile(path: string, maxMegabytes?: number): Promise<NamedFile> {
  const found = await stat(path);
  if (found.isDirectory()) throw new OperatorError(`${path} is a folder. Name a file.`);
  refuseLargeFile(path, found.size, maxMegabytes);
  return { name: path, bytes: await readFile(path) };
}
