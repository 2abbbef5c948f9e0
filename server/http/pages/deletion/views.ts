import type { DeletionPreview } from '../../../../core/contract/deletion';
import { CODE_LIFETIME_SECONDS } from '../../../../core/rules/limits';
import type { CodeAttempt } from '../../../modules/codes';
import { type Html, type HtmlPart, html } from '../../../text/html';
import type { Values } from '../../../text/translate';
import { postForm, textField } from '../forms';
import type { Message } from './notes';

export interface View {
  /** Reads a key below "deletion" in pages.json. */
  say(key: string, values?: Values): string;
  money(amount: string): string;
  action: string;
  token: string;
  message?: Message;
  typedEmail?: string;
}

/** Each form says what it is for in `intent`, since all post to the same URL. */
function form({ action, token }: View, intent: string, label: string, look: string, fields?: HtmlPart): Html {
  return postForm(action, { token, intent }, html`${fields} <button class="full ${look}">${label}</button>`);
}

function field({ message, typedEmail }: View, name: string, label: string, attributes: Html): Html {
  return textField({
    name,
    label,
    attributes,
    value: typedEmail,
    optional: name === 'payoutIban',
    error: message?.field === name && message.text,
  });
}

function notice({ message }: View): HtmlPart {
  if (!message || message.field) return null;
  return message.isError
    ? html`<p class="notice error" role="alert">${message.text}</p>`
    : html`<p class="notice" role="status">${message.text}</p>`;
}

function fact({ say }: View, name: string, rows: [label: string, value: string | number][] = []): Html {
  const cells = rows.map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<section>
    <h2>${say(`${name}Heading`)}</h2>
    <p class="muted">${say(name)}</p>
    ${rows.length > 0 && html`<dl>${cells}</dl>`}
  </section>`;
}

export function emailStep(view: View): Html {
  const { say } = view;
  const email = field(view, 'email', say('email'), html`type="email" autocomplete="email" dir="ltr"`);
  return html`${notice(view)}
    <p class="muted">${say('lead')}</p>
    ${form(view, 'sendCode', say('sendCode'), '', email)}
    <div class="card">${['erased', 'kept', 'wallet', 'help'].map((name) => fact(view, name))}</div>`;
}

export function codeStep(view: View, { email, wrongTries }: CodeAttempt): Html {
  const { say } = view;
  const code = field(
    view,
    'code',
    say('code'),
    html`class="code" inputmode="numeric" autocomplete="one-time-code" dir="ltr"`,
  );
  const tries = html`<input type="hidden" name="tries" value="${wrongTries}" />`;
  return html`${notice(view)}
    <p><strong dir="ltr">${email}</strong></p>
    <p class="muted">${say('codeLead', { minutes: CODE_LIFETIME_SECONDS / 60 })}</p>
    ${form(view, 'checkCode', say('continue'), '', [tries, code])} ${form(view, 'resend', say('resend'), 'quiet')}
    ${form(view, 'restart', say('restart'), 'quiet')}`;
}

export function linkStep(view: View, { email }: CodeAttempt): Html {
  return html`<p><strong dir="ltr">${email}</strong></p>
    <p class="muted">${view.say('linkLead')}</p>
    ${form(view, 'followLink', view.say('continue'), '')}`;
}

export function summaryStep(
  view: View,
  email: string,
  { activeOrders, erased, kept, balance, payouts, bankPayouts, tillPayout, requestedAt }: DeletionPreview,
): Html {
  const { say, money } = view;
  const counts = (group: Record<string, number>): [string, number][] =>
    Object.entries(group).map(([name, count]) => [say(name), count]);
  const toCards = payouts.map(({ amount, ...card }): [string, string] => [say('payoutCard', card), money(amount)]);
  const toAccounts = bankPayouts.map(({ amount, last4 }): [string, string] => [
    say('payoutAccount', { last4 }),
    money(amount),
  ]);
  const atTill: [string, string][] = tillPayout ? [[say('payoutTill'), money(tillPayout)]] : [];
  const iban = tillPayout && [
    field(
      view,
      'payoutIban',
      say('payoutIban', { amount: money(tillPayout) }),
      html`autocomplete="off" autocapitalize="characters" dir="ltr"`,
    ),
    html`<p class="muted">${say('payoutIbanHint')}</p>`,
  ];
  const word = field(
    view,
    'word',
    say('typeWord', { word: say('word') }),
    html`autocomplete="off" autocapitalize="characters"`,
  );
  const intent = activeOrders.length > 0 ? 'deleteLater' : 'deleteNow';
  return html`${notice(view)} ${requestedAt && html`<p class="notice" role="status">${say('scheduledTitle')}</p>`}
    <p>${say('summaryLead', { email })}</p>
    ${activeOrders.length > 0 && html`<p class="notice">${say('activeLead')}</p>`}
    ${form(view, 'download', say('download'), 'quiet')}
    <div class="decision">
      ${form(view, intent, say(intent), 'danger', [iban, word])} ${form(view, 'keep', say('keep'), 'quiet')}
    </div>
    <div class="card">
      ${
        activeOrders.length > 0 &&
        fact(
          view,
          'active',
          activeOrders.map(({ number }) => [say('order', { number }), '']),
        )
      }
      ${fact(view, 'erased', counts(erased))}
      ${fact(view, 'kept', counts({ orders: kept.orders, walletEntries: kept.walletEntries }))}
      ${fact(view, 'wallet', [[say('balance'), money(balance)], ...toCards, ...toAccounts, ...atTill])}
    </div>`;
}

export function doneStep(view: View, outcome: 'deleted' | 'scheduled' | 'withdrawn'): Html {
  return html`<p class="card">${view.say(outcome)}</p>
    ${form(view, 'restart', view.say('back'), 'quiet')}`;
}
