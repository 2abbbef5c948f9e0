// Form parts. A field shows what was typed and its problem by itself: name it as the contract names the value.
import { randomUUID } from 'node:crypto';
import type { Refusal } from '../../refusal';
import { type Html, type HtmlPart, html } from '../../text/html';
import { hasWords, type Translate } from '../../text/translate';
import { waitText } from '../pages/forms';
import type { Guest } from './page';
import { asPosted, type FieldValue, fingerprint } from './typed';

// Numbers are typed as text, because a number input drops "2,50" in some languages without a word.
const INPUT_KINDS = {
  text: html`type="text" dir="auto" autocomplete="off"`,
  email: html`type="text" inputmode="email" autocapitalize="none" spellcheck="false" dir="ltr"`,
  phone: html`type="tel" dir="ltr" autocomplete="off"`,
  amount: html`type="text" inputmode="decimal" dir="ltr" autocomplete="off"`,
  number: html`type="text" inputmode="decimal" dir="ltr" autocomplete="off"`,
  date: html`type="date"`,
  code: html`type="text" inputmode="numeric" autocomplete="one-time-code" dir="ltr" class="code"`,
};

interface FieldOptions {
  hint?: HtmlPart;
  /** What to say when the value is refused with no particular reason. */
  whenInvalid?: string;
  attributes?: Html;
}
type Choices = readonly (readonly [value: string, label: string])[];

export interface Fields {
  input(name: string, label: string, options?: FieldOptions & { kind?: keyof typeof INPUT_KINDS }): Html;
  textArea(name: string, label: string, options?: FieldOptions): Html;
  select(name: string, label: string, choices: Choices, options?: FieldOptions): Html;
  /** One to a form that has `hasFile`, on a page with `uploadMegabytes`. It arrives as `base64` and `fileName`. */
  file(label: string, options?: FieldOptions): Html;
  checkbox(name: string, label: string): Html;
  /** Several checkboxes or radio buttons under one name. */
  group(type: 'checkbox' | 'radio', name: string, label: string, choices: Choices, options?: FieldOptions): Html;
}

interface FormOptions {
  /** Its handler in the page's `forms`. */
  name: string;
  /** What the fields hold at first. */
  values?: Record<string, FieldValue>;
  /** Posted with the form. They also tell apart several forms of one name, such as one for each row. */
  hidden?: Record<string, string>;
  /** The page that takes the form, if it is not this one. */
  action?: string;
  hasFile?: boolean;
  class?: string;
}

/** The words for a refusal's code are in desk/refusals.json. */
export function refusalText(t: Translate, { code, details }: Refusal): string {
  if (typeof details.retryInSeconds === 'number') return waitText(t, details.retryInSeconds);
  const key = [details.reason, code].map((name) => `desk:refusals.${name}`).find(hasWords);
  return t(key ?? 'desk:refusals.other', { count: details.triesLeft as number | undefined });
}

const problemsIn = (refusal?: Refusal): Record<string, string> =>
  (refusal?.details.fields ?? {}) as Record<string, string>;

function createFields(t: Translate, valuesOf: (name: string) => string[], problems: Record<string, string>): Fields {
  /** A field's id, the attributes that tie its notes to it, and those notes. */
  function describe(
    name: string,
    { hint, whenInvalid, attributes }: FieldOptions = {},
  ): { id: string; ties: Html; notes: Html } {
    const id = randomUUID();
    const [, problem] = Object.entries(problems).find(([path]) => `${path}.`.startsWith(`${name}.`)) ?? [];
    const key = `desk:problems.${problem}`;
    const error =
      problem && (problem !== 'invalid' && hasWords(key) ? t(key) : (whenInvalid ?? t('desk:problems.invalid')));
    return {
      id,
      ties: html`id="${id}" aria-describedby="${id}-notes" ${error && html`aria-invalid="true"`} ${attributes}`,
      notes: html`<div id="${id}-notes">
        ${error && html`<p class="error">${error}</p>`}${hint && html`<p class="hint">${hint}</p>`}
      </div>`,
    };
  }

  function labelled(
    name: string,
    label: string,
    options: FieldOptions | undefined,
    control: (ties: Html) => Html,
  ): Html {
    const { id, ties, notes } = describe(name, options);
    return html`<div class="field">
      <label for="${id}">${label}</label>${control(html`name="${name}" ${ties}`)}${notes}
    </div>`;
  }

  const tick = (type: string, name: string, value: string, label: string): Html =>
    html`<label class="tick"
      ><input type="${type}" name="${name}" value="${value}" ${valuesOf(name).includes(value) && 'checked'} /><bdi
        >${label}</bdi
      ></label
    >`;

  return {
    input(name, label, { kind = 'text', ...options } = {}) {
      const whenInvalid = kind === 'amount' || kind === 'number' ? t(`desk:problems.${kind}`) : undefined;
      return labelled(
        name,
        label,
        { whenInvalid, ...options },
        (ties) => html`<input ${ties} ${INPUT_KINDS[kind]} value="${valuesOf(name)[0]}" />`,
      );
    },
    // A browser drops the first line break in a text area, so one is added to keep the value whole.
    textArea: (name, label, options) =>
      labelled(
        name,
        label,
        options,
        (ties) => html`<textarea ${ties} dir="auto" rows="6">${['\n', valuesOf(name)]}</textarea>`,
      ),
    select(name, label, choices, options) {
      const [chosen] = valuesOf(name);
      const items = choices.map(
        ([value, text]) => html`<option value="${value}" ${value === chosen && 'selected'}>${text}</option>`,
      );
      return labelled(
        name,
        label,
        options,
        (ties) =>
          html`<select ${ties}>
            ${items}
          </select>`,
      );
    },
    file: (label, options) => labelled('base64', label, options, (ties) => html`<input type="file" ${ties} />`),
    checkbox: (name, label) => tick('checkbox', name, 'on', label),
    group(type, name, label, choices, options) {
      const { ties, notes } = describe(name, options);
      return html`<fieldset class="field" tabindex="-1" ${ties}>
        <legend>${label}</legend>
        ${choices.map(([value, text]) => tick(type, name, value, text))}${notes}
      </fieldset>`;
    },
  };
}

export function form(visitor: Guest, options: FormOptions, content: (fields: Fields) => HtmlPart): Html {
  const { values = {}, action } = options;
  const identity = Object.entries({ ...options.hidden, _form: options.name });
  const isRefused = identity.every(([name, value]) => visitor.refused?.typed?.text(name) === value);
  const { typed, refusal } = (isRefused && visitor.refused) || {};
  const fields = createFields(visitor.t, (name) => typed?.list(name) ?? asPosted(values[name]), problemsIn(refusal));
  const guards = {
    _token: visitor.formToken,
    // After a failure of ours the first try may have counted, so the second carries the same idempotency key.
    _key: typed && refusal!.status >= 500 ? typed.text('_key') : randomUUID(),
    _shown:
      typed?.text('_shown') ??
      Object.entries(values)
        .map(([name, value]) => fingerprint(name, asPosted(value)))
        .join(' '),
  };
  return html`<form
    method="post"
    ${action && html`action="${action}"`}
    ${options.hasFile && html`enctype="multipart/form-data"`}
    class="${options.class}"
    novalidate
  >
    ${[...identity, ...Object.entries(guards)].map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
    ${content(fields)}
  </form>`;
}

/** A page has one filled button, for its next action. The others are quiet. */
export function button(
  label: string,
  { look, attributes }: { look?: 'quiet' | 'danger'; attributes?: Html } = {},
): Html {
  return html`<button class="${look}" ${attributes}>${label}</button>`;
}

/** Asks once before a grave step. The second tap of a double tap only folds the question away again. */
export function askFirst(label: string, question: string, confirmation: Html, { isNext = false } = {}): Html {
  return html`<details class="ask-first">
    <summary class="button ${!isNext && 'quiet'}">${label}</summary>
    <div>
      <p>${question}</p>
      ${confirmation}
    </div>
  </details>`;
}

/** Loads this page again with its fields as the query. */
export function queryForm(
  { t }: Guest,
  values: Record<string, FieldValue>,
  refusal: Refusal | undefined,
  content: (fields: Fields) => HtmlPart,
): Html {
  const fields = createFields(t, (name) => asPosted(values[name]), problemsIn(refusal));
  return html`<form class="card one-line no-print" novalidate>${content(fields)}</form>`;
}

/** Reads a barcode or QR code into its form, and sends the form. It shows only in browsers that can do so. */
export function cameraButton({ t }: Guest): Html {
  return html`<button
    type="button"
    class="quiet camera"
    aria-label="${t('desk:frame.camera')}"
    data-failure="${t('desk:frame.noCamera')}"
    data-close="${t('desk:frame.backToDesk')}"
  >
    <svg viewBox="0 0 24 24" width="24" height="24" aria-hidden="true">
      <path d="M3 7h4l2-3h6l2 3h4v13H3z" />
      <circle cx="12" cy="13" r="3.5" />
    </svg>
  </button>`;
}

/** Loads this page again with the text as `q` in its query. */
export function searchForm(visitor: Guest, label: string, { autofocus = false, takesScans = true } = {}): Html {
  const { t, query } = visitor;
  return html`<form role="search" class="card">
    <label for="q">${label}</label>
    <div class="search">
      <input
        id="q"
        name="q"
        type="search"
        value="${query.q}"
        dir="auto"
        autocomplete="off"
        autocapitalize="none"
        ${autofocus && 'autofocus'}
      />
      ${takesScans && cameraButton(visitor)} ${button(t('desk:frame.search'), { look: 'quiet' })}
    </div>
  </form>`;
}
