// What each kind of setting accepts. A message continues a sentence that starts with the setting's name.
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { readIban } from '../../core/rules/iban';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const KEY_ADVICE = 'must be 32 or more random characters: make one with `openssl rand -hex 32`';

export function wholeNumber(
  min: number,
  max: number,
  error = `must be a whole number from ${min} to ${max}`,
): z.ZodType<number, string> {
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().min(min, error).max(max, error));
}

export function origin(protocol: RegExp, example: string): z.ZodType<string, string> {
  const error = `must be a URL with no path, such as ${example}`;
  return z
    .url({ protocol, error, abort: true })
    .transform((text) => new URL(text))
    .refine((url) => url.href === `${url.origin}/`, error)
    .transform((url) => url.origin);
}

export const strongKey = z.string(KEY_ADVICE).refine((key) => key.length >= 32 && new Set(key).size >= 10, KEY_ADVICE);

export const databaseUrl = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@host/database');

export const smtpUrl = z.url({
  protocol: /^smtps?$/,
  error: 'must be a URL such as smtps://user:password@mail.example',
});

export const rateLimit = wholeNumber(1, 1e9, 'must be a number of requests a minute ("off" is for the demo only)');

export const logLevel = z
  .string()
  .toLowerCase()
  .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`));

export const currency = z
  .string()
  .toUpperCase()
  .refine(
    (code) =>
      Intl.supportedValuesOf('currency').includes(code) &&
      new Intl.NumberFormat('en', { style: 'currency', currency: code }).resolvedOptions().maximumFractionDigits === 2,
    'must be the code of a currency with two decimals, such as EUR',
  );

export const iban = z
  .string()
  .transform(readIban)
  .transform((reading) => (reading.ok ? reading.value : ''))
  .refine(Boolean, 'must be an IBAN with the right check digits');

const proxyIp = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

export const trustProxy = z
  .string()
  .toLowerCase()
  .transform((text) => {
    if (text === 'true' || text === 'false') return Number(text === 'true');
    return /^\d$/.test(text) ? Number(text) : text.split(/\s*,\s*/);
  })
  .refine(
    (proxies) => typeof proxies === 'number' || proxies.every((proxy) => proxyIp.safeParse(proxy).success),
    'must be the number of proxies in front of the server, or their IPs',
  );

/** Takes a path, and gives the file's text. */
export const textFile = z.string().transform((path, context) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
  } catch {
    context.addIssue('must be the path of a readable Markdown file, saved as UTF-8');
    return z.NEVER;
  }
});
