// A password link is an attempt whose code is too long to guess, so it needs no daily cap that a stranger could use up.
import { PASSWORD_LINK_HOURS } from '../../../core/rules/limits';
import { randomToken } from '../../config/secrets';
import type { Context } from '../../context';
import { lockShopperByEmail } from '../../modules/accounts';
import { type AttemptDraft, saveAttempt } from '../../modules/codes';
import { countUse } from '../../modules/limits';
import { queueMail, sendMail } from '../../modules/mail';
import { inboxOf } from './code-limits';

export const PASSWORD_LINK_PATH = '/choose-password';
const HOUR_SECONDS = 3600;

/** Mails at most one link an hour. A link lasts longer than that, so the owner's inbox holds a good one either way. */
export async function mailPasswordLink(ctx: Context, { purpose, email, ...asked }: AttemptDraft): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const holder = await lockShopperByEmail(tx, email);
    const kindForNewcomer = purpose === 'signUp' ? 'signUpLink' : null;
    const kind = holder ? 'resetLink' : kindForNewcomer;
    // Unregistered spellings of an inbox share one allowance, or +tags could flood it with links.
    const subject = holder ? email : inboxOf(email);
    const name = `link ${kind} ${subject === email ? 'itself' : 'other spellings'}`;
    const hourly = { subject, name, max: 1, windowSeconds: HOUR_SECONDS };
    const [counter] = await countUse(tx, ctx, [hourly]);
    if (counter!.count > hourly.max) return;

    const { language } = holder ?? asked;
    const secret = randomToken();
    const draft = { purpose: 'passwordLink', email, language, userId: holder?.id ?? null } as const;
    const attempt = await saveAttempt(tx, ctx, draft, secret, PASSWORD_LINK_HOURS * HOUR_SECONDS);
    const link = `${PASSWORD_LINK_PATH}?lang=${language}&link=${attempt.id}.${secret}`;
    await queueMail(tx, ctx, { kind, to: email, language, name: holder?.name, link }, attempt);
  });
  ctx.jobs.wake(sendMail.name);
}
