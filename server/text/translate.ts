import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInstance, type ResourceLanguage } from 'i18next';
import { LruMap } from 'toad-cache';
import type { Language } from '../../core/rules/languages';
import type { Deployment } from '../context';
import { packagePath } from '../paths';

export const APP_NAME = 'Store Delivery';
const NAMESPACES = ['mail', 'pages', 'privacy', 'faq'];
const PLACEHOLDER = /\{\{(\w+)\}\}/g;
const TEXTS_KEPT = 2000;

export type Values = Record<string, string | number | undefined>;
/** Takes a key such as "mail:signUp.subject". The result is plain text, to be escaped by whoever puts it in markup. */
export type Translate = (key: string, values?: Values) => string;

function readFiles(folder: string, names: string[]): ResourceLanguage {
  return Object.fromEntries(
    names.map((name) => [name, JSON.parse(readFileSync(join(folder, `${name}.json`), 'utf8'))]),
  );
}

/** The desk's words are a folder with a file for each subject: "desk:staff.title" is in desk/staff.json. */
function readWords(language: Language): ResourceLanguage {
  const folder = packagePath('core/locales', language);
  const desk = join(folder, 'desk');
  const subjects = existsSync(desk) ? readdirSync(desk).flatMap((file) => /^(\w+)\.json$/.exec(file)?.[1] ?? []) : [];
  return { ...readFiles(folder, NAMESPACES), desk: readFiles(desk, subjects) };
}

const english = readWords('en');
const instances = new Map<Language, ReturnType<typeof createInstance>>();

function instanceFor(language: Language): ReturnType<typeof createInstance> {
  const known = instances.get(language);
  if (known) return known;
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: english, [language]: readWords(language) },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  instances.set(language, instance);
  return instance;
}

function makeTranslator(deployment: Deployment, language: Language): Translate {
  const { t } = instanceFor(language);
  const { operatorName, operatorContact, retentionYears, publicUrl } = deployment;
  const always: Record<string, string> = {
    app: APP_NAME,
    operator: operatorName,
    contact: operatorContact,
    period: t('pages:years', { count: retentionYears }),
    deletionPage: `${publicUrl}/delete-account`,
  };
  // Finding a text is most of i18next's work, so each is found once. Only a count can change which text a key means.
  const texts = new LruMap<string>(TEXTS_KEPT);
  return (key, values) => {
    const count = values?.count as number | undefined;
    const name = count === undefined ? key : `${key} ${count}`;
    let text = texts.get(name);
    if (text === undefined) texts.set(name, (text = t(key, { count, skipInterpolation: true })));
    return text.replace(PLACEHOLDER, (placeholder, field: string) =>
      values && field in values ? String(values[field] ?? '') : (always[field] ?? placeholder),
    );
  };
}

const translators = new WeakMap<Deployment, Partial<Record<Language, Translate>>>();

/** Every text may name the app, the operator and the retention period. */
export function translator(deployment: Deployment, language: Language): Translate {
  if (!translators.has(deployment)) translators.set(deployment, {});
  return (translators.get(deployment)![language] ??= makeTranslator(deployment, language));
}

const checkedKeys = new LruMap<boolean>(TEXTS_KEPT);

export function hasWords(key: string): boolean {
  const exists = checkedKeys.get(key) ?? instanceFor('en').exists(key, { count: 1 });
  checkedKeys.set(key, exists);
  return exists;
}

/** The names of the entries in a list, such as the FAQ. English sets which there are, and their order. */
export function entriesOf(namespace: string, list: string): string[] {
  return Object.keys(instanceFor('en').getResource('en', namespace, list));
}

/** Making a formatter costs a hundred times more than using one. */
function reused<Format>(make: (language: Language, option: string) => Format): typeof make {
  const formats = new Map<string, Format>();
  return (language, option) => {
    const key = `${language} ${option}`;
    if (!formats.has(key)) formats.set(key, make(language, option));
    return formats.get(key)!;
  };
}

const moneyFormat = reused((language, currency) => new Intl.NumberFormat(language, { style: 'currency', currency }));

/** Gives the weekday, the date and the time. */
export const timeFormat = reused(
  (language, timeZone) => new Intl.DateTimeFormat(language, { timeZone, dateStyle: 'full', timeStyle: 'short' }),
);

export function formatMoney({ currency }: Deployment, language: Language, amount: string): string {
  return moneyFormat(language, currency).format(amount as `${number}`);
}
