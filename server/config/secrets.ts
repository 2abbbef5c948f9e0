import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Context } from '../context';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A hash that only the holder of the server's secret can make. `use` keeps one job's hashes useless for another. */
export function keyedHash({ deployment }: Pick<Context, 'deployment'>, use: string, ...parts: string[]): string {
  return createHmac('sha256', deployment.secret)
    .update(JSON.stringify([use, ...parts]))
    .digest('base64url');
}

export function isSameHash(given: string, expected: string): boolean {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)];
  return left.length === right.length && timingSafeEqual(left, right);
}
