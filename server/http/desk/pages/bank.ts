// Bank statements come in here, and entries that could not be matched to a wallet wait for a decision.
import type { StatementFile } from '../../../../core/contract/bank-statements';
import type { BankEntry, BankEntryFacts, ImportReport } from '../../../../core/contract/wallet';
import { findWalletReferences, inGroupsOfFour } from '../../../../core/rules/wallet-reference';
import { describeDamage } from '../../../formats/bank-statements/damage';
import { readUpload } from '../../../formats/bank-statements/read-upload';
import { invalid, Refusal } from '../../../refusal';
import { type Html, type HtmlPart, html } from '../../../text/html';
import { askFirst, button, form } from '../forms';
import type { DeskPage, View, Visit } from '../page';
import { card, facts, link, nextPage, table, tag } from '../parts';
import { reasonText } from './price-list-report';
import { shopperSearchUrl } from './shoppers';

const BANK_PATH = '/desk/bank';
const UPLOAD_MEGABYTES = 10;
const ENCODINGS = ['utf-8', 'windows-1252', 'windows-1250'];
const COUNTS = ['matched', 'waiting', 'repeated'] as const;

const amountOf = ({ money, deployment }: Visit, { amount, currency }: BankEntryFacts): string =>
  currency === deployment.currency ? money(amount) : `${amount} ${currency}`;

function counts({ t }: Visit, values: Partial<Record<(typeof COUNTS)[number], unknown>>): [string, number][] {
  return COUNTS.map((name) => [t(`desk:bank.counts.${name}`), Number(values[name])]);
}

function uploadForm(visit: Visit): Html {
  const { t } = visit;
  return form(visit, { name: 'preview', hasFile: true }, (fields) => [
    fields.file(t('desk:bank.file'), {
      whenInvalid: t('desk:bank.tooLarge'),
      hint: t('desk:bank.fileHint', { megabytes: UPLOAD_MEGABYTES }),
    }),
    html`<details class="options">
      <summary>${t('desk:bank.options')}</summary>
      ${fields.select(
        'encoding',
        t('desk:bank.encoding'),
        ENCODINGS.map((name) => [name, name]),
        { hint: t('desk:bank.encodingHint') },
      )}
      ${fields.select('dates', t('desk:bank.dates'), [
        ['', t('desk:bank.datesFromFile')],
        ['dmy', t('desk:bank.dayFirst')],
        ['mdy', t('desk:bank.monthFirst')],
      ])}
    </details>`,
    button(t('desk:bank.preview')),
  ]);
}

function waitingEntry(visit: Visit, entry: BankEntry): Html {
  const { t, time } = visit;
  const { id, reason, senderName, senderIban, text } = entry;
  const references = reason === 'unknown_reference' || reason === 'undone' ? [] : findWalletReferences(text ?? '');
  const values = { reference: references.length === 1 ? references[0] : '' };
  return card(amountOf(visit, entry), [
    html`<p class="notice">${t(`desk:bank.reasons.${reason}`)}</p>`,
    facts([
      [t('desk:bank.date'), time(entry.bookedOn, 'date', 'UTC')],
      [t('desk:bank.sender'), senderName && link(shopperSearchUrl(senderName), senderName)],
      [t('desk:bank.iban'), senderIban && html`<bdi>${inGroupsOfFour(senderIban)}</bdi>`],
    ]),
    text && html`<p dir="auto">${text}</p>`,
    entry.currency === visit.deployment.currency &&
      form(visit, { name: 'assign', hidden: { id }, values }, (fields) => [
        fields.input('reference', t('desk:bank.wallet'), { kind: 'email', whenInvalid: t('desk:refusals.no_wallet') }),
        button(t(entry.amount.startsWith('-') ? 'desk:bank.takeOut' : 'desk:bank.assign'), { look: 'quiet' }),
      ]),
    form(visit, { name: 'setAside', hidden: { id } }, () =>
      askFirst(
        t('desk:bank.setAside'),
        t('desk:bank.setAsideQuestion'),
        button(t('desk:bank.setAsideNow'), { look: 'danger' }),
      ),
    ),
  ]);
}

function warnings({ t, money }: Visit, { doubts, otherAccounts, importable }: ImportReport): HtmlPart {
  const texts = doubts.map((doubt) =>
    doubt.type === 'dates'
      ? t('desk:bank.ambiguousDate', { date: doubt.date })
      : t('desk:bank.unbalanced', {
          opening: money(doubt.opening),
          closing: money(doubt.closing),
          moved: money(doubt.moved),
        }),
  );
  if (otherAccounts.length > 0)
    texts.unshift(t(importable ? 'desk:bank.leftOut' : 'desk:bank.notOurs', { accounts: otherAccounts.join(', ') }));
  return texts.map((text) => html`<p class="notice error" role="alert">${text}</p>`);
}

/** What was read travels in the form, so nothing is stored before the manager says yes. */
function previewView(visit: Visit, file: StatementFile, report: ImportReport): View {
  const { t, money, time } = visit;
  const hasNews = report.importable && report.entries.length > 0;
  const summary = card(t('desk:bank.summary'), [
    facts([
      [t('desk:bank.credits'), report.credits],
      [t('desk:bank.sum'), money(report.sum)],
      ...(report.importable ? counts(visit, report) : []),
    ]),
    form(
      visit,
      { name: 'import', hasFile: true, hidden: { base64: Buffer.from(JSON.stringify(file)).toString('base64') } },
      (fields) => [
        hasNews &&
          report.doubts.length > 0 &&
          html`<div class="field">${fields.checkbox('confirmed', t('desk:bank.confirmDoubts'))}</div>`,
        html`<div class="actions">
          ${hasNews && button(t('desk:bank.import'))}
          <a class="button quiet" href="${BANK_PATH}">${t('desk:bank.back')}</a>
        </div>`,
      ],
    ),
  ]);
  const entries = table(
    report.entries,
    [
      [t('desk:bank.amount'), (entry) => amountOf(visit, entry)],
      [t('desk:bank.date'), ({ bookedOn }) => time(bookedOn, 'date', 'UTC')],
      [t('desk:bank.sender'), ({ senderName }) => html`<bdi>${senderName}</bdi>`],
      [t('desk:bank.text'), ({ text }) => html`<bdi>${text}</bdi>`],
      [
        t('desk:bank.result'),
        ({ reason }) => (reason ? t(`desk:bank.reasons.${reason}`) : tag(t('desk:bank.topUp'), 'good')),
      ],
    ],
    t('desk:bank.nothingNew'),
  );
  const more =
    report.matched + report.waiting > report.entries.length &&
    html`<p>${t('desk:bank.firstOnly', { shown: report.entries.length })}</p>`;
  // A balance is paid back under the sender's name, which their bank may check.
  const lostLetters =
    report.entries.some(({ senderName }) => senderName?.includes('_')) &&
    html`<p class="notice">${t('desk:bank.lostLetters', { options: t('desk:bank.options') })}</p>`;
  return {
    title: t('desk:bank.previewTitle'),
    body: [warnings(visit, report), lostLetters, summary, report.importable && [entries, more]],
  };
}

async function preview(visit: Visit, file: StatementFile): Promise<View> {
  return previewView(visit, file, await visit.call('POST /staff/bank-statements/preview', { body: file }));
}

function postedStatement(base64: string): StatementFile {
  try {
    return JSON.parse(Buffer.from(base64, 'base64').toString()) as StatementFile;
  } catch {
    throw invalid({ base64: 'invalid' });
  }
}

export const bankPage: DeskPage = {
  path: BANK_PATH,
  needs: 'GET /staff/bank-entries',
  tab: 'desk:bank.title',
  uploadMegabytes: UPLOAD_MEGABYTES,
  async show(visit) {
    const { t, call, query, deployment, refused } = visit;
    if (refused?.typed && refused.refusal.code === 'statement_in_doubt')
      return preview(visit, postedStatement(refused.typed.text('base64')));
    const waiting = await call('GET /staff/bank-entries', { query: { state: 'waiting', cursor: query.cursor } });
    const body = [
      query.matched && card(t('desk:bank.imported'), facts(counts(visit, query))),
      card(
        t('desk:bank.upload'),
        deployment.bankAccount ? uploadForm(visit) : html`<p>${t('desk:bank.noAccount')}</p>`,
      ),
      html`<h2>${t('desk:bank.waiting')}</h2>`,
      waiting.items.length === 0 && html`<p class="card muted">${t('desk:bank.noneWaiting')}</p>`,
      waiting.items.map((entry) => waitingEntry(visit, entry)),
      nextPage(visit, waiting),
    ];
    return { title: t('desk:bank.title'), body };
  },
  forms: {
    async preview(visit, typed) {
      const { t } = visit;
      if (!typed.text('fileName')) throw invalid({ base64: 'required' });
      const reading = await readUpload({
        name: typed.text('fileName'),
        base64: typed.text('base64'),
        encoding: ENCODINGS.find((name) => name === typed.text('encoding')),
        dates: (['dmy', 'mdy'] as const).find((order) => order === typed.text('dates')),
      });
      if ('file' in reading) return { view: await preview(visit, reading.file) };
      const why =
        'reason' in reading
          ? reasonText(visit, reading.reason)
          : describeDamage(reading.damage, (group, key, values) => t(`desk:bank.${group}.${key}`, values));
      const body = [
        html`<p class="notice error" role="alert">${why} ${t('desk:bank.nothingImported')}</p>`,
        card(t('desk:bank.upload'), uploadForm(visit)),
      ];
      return { view: { title: t('desk:bank.unreadable'), body } };
    },
    async import({ call }, typed) {
      const body = { ...postedStatement(typed.text('base64')), confirmed: typed.checked('confirmed') };
      const report = await call('POST /staff/bank-statements', { body });
      return { goTo: `${BANK_PATH}?${COUNTS.map((name) => `${name}=${report[name]}`).join('&')}` };
    },
    async assign({ call }, typed) {
      await call('POST /staff/bank-entries/:id/assign', {
        params: { id: typed.text('id') },
        body: { reference: typed.text('reference') },
      }).catch((error: unknown) => {
        throw error instanceof Refusal && error.details.reason === 'no_wallet'
          ? invalid({ reference: 'invalid' })
          : error;
      });
      return { goTo: BANK_PATH, notice: 'desk:bank.assigned' };
    },
    async setAside({ call }, typed) {
      await call('POST /staff/bank-entries/:id/set-aside', { params: { id: typed.text('id') } });
      return { goTo: BANK_PATH, notice: 'desk:bank.wasSetAside' };
    },
  },
};
