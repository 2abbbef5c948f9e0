import type { DeletionPreview } from '../../../../core/contract/deletion';
import { CODE_LIFETIME_SECONDS } from '../../../../core/rules/limits';
import { type Html, type HtmlPart, html } from '../../../text/html';
import type { Values } from '../../../text/translate';
import type { Problem } from './problems';

export interface View {
  /** Reads a key below "deletion" in pages.json. */
  say(key: string, values?: Values): string;
  money(amount: string): string;
  action: string;
  token: string;
  problem?: Problem;
  /** What was typed in the field, when it comes back with a problem. */
  typed?: string;
}

/** Each form says what it is for in `intent`, since all post to the page's one address. */
function form({ action, token }: View, intent: string, label: string, look: string, fields?: HtmlPart): Html {
  return html`<form method="post" action="${action}" novalidate>
    <input type="hidden" name="token" value="${token}" />
    <input type="hidden" name="intent" value="${intent}" />
    ${fields}
    <button class="full ${look}">${label}</button>
  </form>`;
}

function field({ problem, typed }: View, name: string, label: string, attributes: Html): Html {
  const error = problem?.field === name && problem.text;
  return html`<label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${typed}"
      required
      spellcheck="false"
      ${attributes}
      ${error && html`aria-invalid="true" aria-describedby="problem" autofocus`}
    />
    ${error && html`<p id="problem" class="error" role="alert">${error}</p>`}`;
}

function notice({ problem }: View): HtmlPart {
  return problem && !problem.field && html`<p class="notice error" role="alert">${problem.text}</p>`;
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
    <div class="card">${['erased', 'kept', 'wallet', 'help'].map((name) => fact(view, name))}</div>
    ${form(view, 'sendCode', say('sendCode'), '', email)}`;
}

export function codeStep(view: View, wasResent: boolean): Html {
  const { say } = view;
  const code = field(
    view,
    'code',
    say('code'),
    html`class="code" inputmode="numeric" autocomplete="one-time-code" dir="ltr"`,
  );
  return html`${notice(view)}
    ${wasResent && !view.problem && html`<p class="notice" role="status">${say('resent')}</p>`}
    <p class="muted">${say('codeLead', { minutes: CODE_LIFETIME_SECONDS / 60 })}</p>
    ${form(view, 'checkCode', say('continue'), '', code)} ${form(view, 'resend', say('resend'), 'quiet')}
    ${form(view, 'restart', say('restart'), 'quiet')}`;
}

export function summaryStep(
  view: View,
  email: string,
  { activeOrders, erased, kept, balance, payouts, requestedAt }: DeletionPreview,
): Html {
  const { say, money } = view;
  const counts = (group: Record<string, number>): [string, number][] =>
    Object.entries(group).map(([name, count]) => [say(name), count]);
  const toCards = payouts.map(({ amount, ...card }): [string, string] => [say('payoutCard', card), money(amount)]);
  const word = field(
    view,
    'word',
    say('typeWord', { word: say('word') }),
    html`autocomplete="off" autocapitalize="characters"`,
  );
  const intent = activeOrders.length > 0 ? 'deleteLater' : 'deleteNow';
  return html`${notice(view)} ${requestedAt && html`<p class="notice" role="status">${say('scheduledTitle')}</p>`}
    <p>${say('summaryLead', { email })}</p>
    ${
      activeOrders.length > 0 &&
      html`<div class="card">
        ${fact(view, 'active')}
        <ul>
          ${activeOrders.map(({ number }) => html`<li>${say('order', { number })}</li>`)}
        </ul>
      </div>`
    }
    <div class="card">
      ${fact(view, 'erased', counts(erased))}
      ${fact(view, 'kept', counts({ orders: kept.orders, walletEntries: kept.walletEntries }))}
      ${fact(view, 'wallet', [[say('balance'), money(balance)], ...toCards])}
    </div>
    ${form(view, intent, say(intent), 'danger', word)} ${form(view, 'keep', say('keep'), 'quiet')}`;
}

export function doneStep(view: View, outcome: 'deleted' | 'scheduled' | 'withdrawn'): Html {
  return html`<p class="card">${view.say(outcome)}</p>
    ${form(view, 'restart', view.say('back'), 'quiet')}`;
}
