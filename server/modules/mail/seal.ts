// A sealed letter is a compact JWE ("dir", A256GCM). It is made with node:crypto, because jose goes through WebCrypto
// and the thread pool, at about a tenth of a checkout's CPU time.
import { createCipheriv, createDecipheriv, createSecretKey, type KeyObject, randomBytes } from 'node:crypto';
import { keyedHash } from '../../config/secrets';
import type { Context } from '../../context';

const HEADER = Buffer.from('{"alg":"dir","enc":"A256GCM"}').toString('base64url');

const keysBySecret = new Map<string, KeyObject>();

function sealingKey(ctx: Context): KeyObject {
  const { secret } = ctx.deployment;
  if (!keysBySecret.has(secret)) keysBySecret.set(secret, createSecretKey(keyedHash(ctx, 'outbox-key'), 'base64url'));
  return keysBySecret.get(secret)!;
}

export function seal(ctx: Context, text: string): string {
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', sealingKey(ctx), iv).setAAD(Buffer.from(HEADER));
  const parts = [iv, Buffer.concat([cipher.update(text), cipher.final()]), cipher.getAuthTag()];
  return [HEADER, '', ...parts.map((part) => part.toString('base64url'))].join('.');
}

export function unseal(ctx: Context, sealed: string): string {
  const [, , iv, encrypted, tag] = sealed.split('.').map((part) => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv('aes-256-gcm', sealingKey(ctx), iv!, { authTagLength: 16 });
  decipher.setAAD(Buffer.from(HEADER)).setAuthTag(tag!);
  return Buffer.concat([decipher.update(encrypted!), decipher.final()]).toString();
}

export function canUnseal(ctx: Context, sealed: string): boolean {
  try {
    unseal(ctx, sealed);
    return true;
  } catch {
    return false;
  }
}
