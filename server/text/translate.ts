import { readFileSync } from 'node:fs';
import { createInstance, type ResourceLanguage } from 'i18next';
import type { Language } from '../../core/rules/languages';
import type { Deployment } from '../context';
import { packagePath } from '../paths';

export const APP_NAME = 'Store Delivery';
const NAMESPACES = ['mail', 'pages', 'privacy', 'faq'];

export type Values = Record<string, string | number | undefined>;
/** Takes a key such as "mail:signUp.subject". The result is plain text, to be escaped by whoever puts it in markup. */
export type Translate = (key: string, values?: Values) => string;

function readWords(language: Language): ResourceLanguage {
  const read = (name: string): string => readFileSync(packagePath('core/locales', language, `${name}.json`), 'utf8');
  return Object.fromEntries(NAMESPACES.map((name) => [name, JSON.parse(read(name))]));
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

/** Every text may name the app, the operator and the retention period. */
export function translator(deployment: Deployment, language: Language): Translate {
  const { t } = instanceFor(language);
  const { operatorName, operatorContact, retentionYears, publicUrl } = deployment;
  const always = {
    app: APP_NAME,
    operator: operatorName,
    contact: operatorContact,
    period: t('pages:years', { count: retentionYears }),
    deletionPage: `${publicUrl}/delete-account`,
  };
  return (key, values) => t(key, { count: values?.count as number | undefined, replace: { ...always, ...values } });
}

/** The names of the entries in a list, such as the FAQ. English sets which there are, and their order. */
export function entriesOf(namespace: string, list: string): string[] {
  return Object.keys(instanceFor('en').getResource('en', namespace, list));
}

export function formatMoney({ currency }: Deployment, language: Language, amount: string): string {
  return new Intl.NumberFormat(language, { style: 'currency', currency }).format(amount as `${number}`);
}
