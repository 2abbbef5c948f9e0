import { availableParallelism } from 'node:os';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { invalid, Refusal } from '../../refusal';

/** Argon2id is the library's default. These are OWASP's costs for it. */
const COSTS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
/** Checked when an address has no account, so that the answer takes as long. No password gives this hash. */
const NOBODYS_HASH = `$argon2id$v=19$m=${COSTS.memoryCost},t=${COSTS.timeCost},p=${COSTS.parallelism}$${'A'.repeat(22)}$${'A'.repeat(43)}`;

// Hashing shares Node's four worker threads with compression, files and token checks, and must leave them some.
const queue = pLimit(availableParallelism() > 4 ? 2 : 1);
/** This many hashes take tens of seconds. Callers behind them would time out, so they are refused at once. */
const LONGEST_QUEUE = 1000;

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (queue.pendingCount >= LONGEST_QUEUE) throw new Refusal('unavailable', 'The server is busy. Try again shortly');
  return queue(work);
}

let commonPasswords: Promise<Set<string>> | undefined;

async function isCommon(password: string): Promise<boolean> {
  commonPasswords ??= import('@zxcvbn-ts/language-common').then(
    ({ dictionary }) => new Set(dictionary['passwords-common']),
  );
  // The list leaves out one character repeated, which its own library finds by pattern.
  return /^(.)\1+$/u.test(password) || (await commonPasswords).has(password.toLowerCase());
}

export async function hashNewPassword(password: string): Promise<string> {
  if (await isCommon(password)) throw invalid({ password: 'password_common' });
  return inTurn(() => hash(password, COSTS));
}

interface PasswordGuard {
  /** Throws to refuse the try. */
  before(): Promise<void>;
  onWrong(): Promise<unknown>;
}

/** The guard runs in the same turn as the hash, so a burst of guesses cannot all pass it before the first is counted. */
export function passwordMatches(
  password: string,
  passwordHash: string | undefined,
  guard?: PasswordGuard,
): Promise<boolean> {
  return inTurn(async () => {
    await guard?.before();
    const matches = await verify(passwordHash ?? NOBODYS_HASH, password);
    if (!matches) await guard?.onWrong();
    return matches;
  });
}
