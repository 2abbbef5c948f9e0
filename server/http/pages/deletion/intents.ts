import { isDeleteWord } from '../../../../core/rules/delete-word';
import { type FieldRule, readCode, readEmail } from '../../../../core/rules/fields';
import type { Context } from '../../../context';
import { deleteFromPage, keepFromPage } from '../../../flows/privacy/delete-account';
import { resendCode, sendCode } from '../../../flows/accounts/one-time-codes';
import { tradeCodeForPass } from '../../../flows/accounts/passes';
import { invalid, Refusal } from '../../../refusal';
import type { Reader } from '../public-page';
import type { Progress } from './progress';

export type Form = Partial<Record<'token' | 'intent' | 'email' | 'code' | 'word', string>>;

export function staleForm(): Refusal {
  return new Refusal('forbidden', 'The form is stale, or came from another site');
}

function read(form: Form, name: keyof Form, rule: FieldRule): string {
  const reading = rule(form[name] ?? '');
  if (!reading.ok) throw invalid({ [name]: reading.problem });
  return reading.value;
}

/** Does what a posted form asks, and gives the step that follows. */
export async function follow(
  ctx: Context,
  { language, t }: Reader,
  form: Form,
  [step, key]: Progress,
  ip: string,
): Promise<Progress> {
  const { intent } = form;
  const purpose = 'deletionPage';
  if (intent === 'restart') return ['email'];
  if (intent === 'sendCode') {
    const { attemptId } = await sendCode(ctx, { purpose, email: read(form, 'email', readEmail), language }, ip);
    return ['code', attemptId];
  }
  if (step === 'code' || step === 'resent') {
    if (intent === 'resend') return ['resent', (await resendCode(ctx, key, ip)).attemptId];
    if (intent === 'checkCode') {
      return [
        'summary',
        await tradeCodeForPass(ctx, { purpose, attemptId: key, code: read(form, 'code', readCode), ip }),
      ];
    }
  }
  if (step === 'summary' && intent === 'keep') {
    await keepFromPage(ctx, key);
    return ['withdrawn'];
  }
  if (step === 'summary' && (intent === 'deleteNow' || intent === 'deleteLater')) {
    if (!isDeleteWord(form.word ?? '', t('pages:deletion.word'))) throw invalid({ word: 'invalid' });
    return [await deleteFromPage(ctx, key, intent === 'deleteLater')];
  }
  // A second press of the last button must not say that nothing has changed.
  if (step === 'deleted' || step === 'scheduled' || (step === 'withdrawn' && intent === 'keep')) return [step];
  throw staleForm();
}
