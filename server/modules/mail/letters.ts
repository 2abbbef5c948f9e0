import { isRightToLeft, type Language } from '../../../core/rules/languages';
import { CODE_LIFETIME_SECONDS, MAILED_LINK_HOURS } from '../../../core/rules/limits';
import type { OwedItem } from '../../../core/contract/wallet';
import type { Mail } from '../../adapters/mailer';
import type { Deployment } from '../../context';
import { type Html, html } from '../../text/html';
import { formatMoney, hasWords, translator, type Values } from '../../text/translate';

export interface AmountRow {
  label: string;
  amount: string;
  isTotal?: boolean;
}

/** A paragraph of plain text, or a table. */
export type Detail = string | AmountRow[];

/** A mail before it has words. `kind` names its entry in mail.json. */
export interface Letter {
  kind:
    | 'signUp'
    | 'alreadyRegistered'
    | 'reset'
    | 'emailChange'
    | 'addressTaken'
    | 'deletion'
    | 'staffSignIn'
    | 'backInStock'
    | 'transferArrived'
    | 'topUpUndone'
    | 'emailChanged'
    | 'passwordChanged'
    | 'deletionScheduled'
    | 'deletionWithdrawn'
    | 'signUpLink'
    | 'resetLink'
    | 'deletionLink'
    | 'deleted'
    | 'orderReceived'
    | 'orderReady'
    | 'orderOnItsWay'
    | 'orderReceipt'
    | 'orderCancelled'
    | 'orderClosed'
    | 'orderRefunded'
    | 'answer'
    | 'answerOnOrder'
    | 'storeNewOrder'
    | 'storeCancellation'
    | 'storeTicket'
    | 'storeTicketOnOrder';
  to: string;
  language: Language;
  /** The shopper whose order or words it holds. Deleting them erases it, whatever its address. */
  userId?: string;
  /** Given only in mail to the name's owner, so that a stranger cannot put their own words in someone's inbox. */
  name?: string;
  code?: string;
  /** The path of a link that is sent in place of a code. */
  link?: string;
  /** They fill the placeholders of the subject and the lead. */
  values?: Values;
  /** They follow the lead, and are already in the letter's language. */
  details?: Detail[];
  /** The page that the mail is about. */
  url?: string;
  owed?: OwedItem[];
}

const ENDS_WITH_DELETION_PAGE: Letter['kind'][] = ['deletion', 'deletionScheduled', 'deletionWithdrawn'];

function tableRow({ label, amount, isTotal }: AmountRow): Html {
  return html`<tr style="vertical-align:top;${isTotal && 'font-weight:700;border-top:1px solid #84452b'}">
    <td style="padding:4px">${label}</td>
    <td style="padding:4px;text-align:end;white-space:nowrap">${amount}</td>
  </tr>`;
}

function asText(part: Detail | URL): string {
  return Array.isArray(part) ? part.map(({ label, amount }) => `${label}: ${amount}`).join('\n') : String(part);
}

function asHtml(part: Detail | URL): Html {
  if (Array.isArray(part)) {
    return html`<table style="width:100%;margin:0 0 16px;border-collapse:collapse">
      ${part.map(tableRow)}
    </table>`;
  }
  const content =
    part instanceof URL
      ? html`<a href="${part.href}" style="color:#943f2e">${part.href}</a>`
      : part.split('\n').map((line, index) => [index > 0 && html`<br />`, line]);
  return html`<p style="margin:0 0 16px">${content}</p>`;
}

function owedWords({ kind, iban, claimCode }: OwedItem): string {
  if (iban) return 'payoutToAccount';
  return claimCode ? 'payoutAtTill' : kind;
}

export function writeMail(deployment: Deployment, letter: Letter): Mail {
  const { kind, to, language, name, code, link, values, details = [], url, owed = [] } = letter;
  const t = translator(deployment, language);
  const heading = t(`mail:${kind}.subject`, values);
  // A subject shows on a locked screen, so it holds only the code that opens no existing account.
  const subject = kind === 'signUp' ? t('mail:subjectWithCode', { code, subject: heading }) : heading;
  const opening = [
    name ? t('mail:greetingByName', { name }) : t('mail:greeting'),
    t(`mail:${kind}.lead`, values),
    ...details,
  ];
  const closing = [
    ...(url ? [new URL(url)] : []),
    ...(link ? [new URL(link, deployment.publicUrl), t('mail:linkRules', { hours: MAILED_LINK_HOURS })] : []),
    ...(code ? [t('mail:codeRules', { minutes: CODE_LIFETIME_SECONDS / 60 })] : []),
    ...owed.map((item) =>
      t(`mail:${owedWords(item)}`, {
        reference: item.reference,
        last4: item.iban?.slice(-4),
        claimCode: item.claimCode ?? undefined,
        amount: formatMoney(deployment, language, item.amount),
      }),
    ),
    ...(owed.length > 0 ? [t('mail:payoutHelp')] : []),
    ...(hasWords(`mail:${kind}.note`) ? [t(`mail:${kind}.note`)] : []),
    ...(ENDS_WITH_DELETION_PAGE.includes(kind)
      ? [new URL(`/delete-account?lang=${language}`, deployment.publicUrl)]
      : []),
  ];
  const footer = t('mail:footer');
  const direction = isRightToLeft(language) ? 'rtl' : 'ltr';
  // Mail programs drop style sheets and the attributes of <html>, so both are repeated inline.
  const page = html`<!doctype html>
    <html lang="${language}" dir="${direction}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="margin:0;padding:16px;background:#f6d09f">
        <div
          lang="${language}"
          dir="${direction}"
          style="max-width:480px;margin:0 auto;padding:24px;border-radius:24px;background:#fff8ef;color:#65372e;font:16px/1.5 system-ui,sans-serif;overflow-wrap:anywhere"
        >
          <p style="margin:0 0 8px;font-weight:800;color:#943f2e">${deployment.operatorName}</p>
          <h1 style="margin:0 0 16px;font-size:22px;line-height:1.3">${heading}</h1>
          ${opening.map(asHtml)}
          ${code && html`<p dir="ltr" style="margin:0 0 16px;padding:16px;border-radius:16px;background:#f9e6d2;font:700 32px/1 monospace;letter-spacing:6px;text-align:center;user-select:all">${code}</p>`}
          ${closing.map(asHtml)}
          <p style="margin:24px 0 0;font-size:14px;color:#84452b">${footer}</p>
        </div>
      </body>
    </html>`;
  const text = [...opening, ...(code ? [code] : []), ...closing, footer].map(asText).join('\n\n');
  return { to, subject, text, html: page.markup };
}
