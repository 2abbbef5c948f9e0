// A mailed link is an attempt whose code is too long to guess, so it needs no daily cap that a stranger could use up.
import { validate as isUuid } from 'uuid';
import { MAILED_LINK_HOURS } from '../../../core/rules/limits';
import { randomToken } from '../../config/secrets';
import type { Context } from '../../context';
import { lockShopperByEmail } from '../../modules/accounts';
import {
  type AttemptDraft,
  type CodeAttempt,
  findOpenAttempt,
  isRightCode,
  type Purpose,
  saveAttempt,
} from '../../modules/codes';
import { countUse } from '../../modules/limits';
import { queueMail, sendMail } from '../../modules/mail';
import { inboxOf } from './code-limits';

export const PASSWORD_LINK_PATH = '/choose-password';
const HOUR_SECONDS = 3600;

interface LinkRule {
  purpose: 'passwordLink' | 'deletionLink';
  path: string;
  /** The mail for an address that has an account, and the one for an address that has none. */
  toHolder: 'resetLink' | 'deletionLink';
  toNewcomer: 'signUpLink' | null;
}

/** The purposes that get a link once their codes are used up. */
export const LINK_RULES: Partial<Record<Purpose, LinkRule>> = {
  signUp: { purpose: 'passwordLink', path: PASSWORD_LINK_PATH, toHolder: 'resetLink', toNewcomer: 'signUpLink' },
  reset: { purpose: 'passwordLink', path: PASSWORD_LINK_PATH, toHolder: 'resetLink', toNewcomer: null },
  deletionPage: { purpose: 'deletionLink', path: '/delete-account', toHolder: 'deletionLink', toNewcomer: null },
};

/** Mails at most one link an hour. A link lasts longer than that, so the owner's inbox holds a good one either way. */
export async function mailLink(ctx: Context, rule: LinkRule, { email, ...asked }: AttemptDraft): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const holder = await lockShopperByEmail(tx, email);
    const kind = holder ? rule.toHolder : rule.toNewcomer;
    // Unregistered spellings of an inbox share one allowance, or +tags could flood it with links.
    const subject = holder ? email : inboxOf(email);
    const name = `link ${kind} ${subject === email ? 'itself' : 'other spellings'}`;
    const hourly = { subject, name, max: 1, windowSeconds: HOUR_SECONDS };
    const [counter] = await countUse(tx, ctx, [hourly]);
    if (counter!.count > hourly.max) return;

    const { language } = holder ?? asked;
    const secret = randomToken();
    const draft = { purpose: rule.purpose, email, language, userId: holder?.id ?? null };
    const attempt = await saveAttempt(tx, ctx, draft, secret, MAILED_LINK_HOURS * HOUR_SECONDS);
    const link = `${rule.path}?lang=${language}&link=${attempt.id}.${secret}`;
    await queueMail(tx, ctx, { kind, to: email, language, name: holder?.name, link }, attempt);
  });
  ctx.jobs.wake(sendMail.name);
}

export interface OpenLink {
  attempt: CodeAttempt;
  secret: string;
}

export function partsOfLink(link: string): { id: string; secret: string } {
  const [id = '', secret = ''] = link.split('.');
  return { id, secret };
}

/** Changes nothing, because mail programs open links by themselves. */
export async function findOpenLink(
  ctx: Context,
  purpose: LinkRule['purpose'],
  link: string,
): Promise<OpenLink | undefined> {
  const { id, secret } = partsOfLink(link);
  const attempt = isUuid(id) ? await findOpenAttempt(ctx.db, id, ctx.clock.now()) : undefined;
  return attempt?.purpose === purpose && isRightCode(ctx, attempt, secret) ? { attempt, secret } : undefined;
}
