import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { LOCALE_LOADERS } from '../../core/locales/loaders';
import { LANGUAGES } from '../../core/rules/languages';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(words, prefix) {
  if (typeof words === 'string') return [[prefix, words]];
  return Object.entries(words).flatMap(([name, child]) => flatten(child, `${prefix}.${name}`));
}

function wordsOf(language): Map<string, string> {
  const folder = `core/locales/${language}`;
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.json'));
  const read = (file) =>
    flatten(JSON.parse(readFileSync(`${folder}/${file}`, 'utf8')), file.slice(0, -5).replace(/[\\/]/, '.'));
  return new Map(files.flatMap(read).map(([key, text]) => [key.replace(/^app\./, ''), text]));
}

const english = wordsOf('en');
const englishFor = (key) => english.get(key.replace(PLURAL, '_other')) ?? '';
const placeholders = (text) => [...new Set(text.match(/\{\{.*?\}\}|<\/?\w+\/?>/g))].sort();

describe.each(LANGUAGES.filter((language) => language !== 'en'))('language %s', (language) => {
  test('has every key and plural form, and no others', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = new Set(
      [...english.keys()].flatMap((key) =>
        PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
      ),
    );
    const words = wordsOf(language);
    expect({
      missing: [...wanted].filter((key) => !words.get(key)),
      extra: [...words.keys()].filter((key) => !wanted.has(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test('keeps every placeholder', () => {
    const changed = [...wordsOf(language)].filter(([key, text]) => {
      // These forms may spell their number out, as Arabic does for two.
      const spelt = /_(zero|one|two)$/.test(key) ? '{{count}}' : '';
      return String(placeholders(text + spelt)) !== String(placeholders(englishFor(key) + spelt));
    });
    expect(changed).toEqual([]);
  });

  test('leaves no English sentence in place of a translation', () => {
    const wordCount = (text) => text.replace(/\{\{.*?\}\}|Store Delivery/g, '').match(/[a-z]{2,}/gi)?.length ?? 0;
    expect([...wordsOf(language)].filter(([key, text]) => text === englishFor(key) && wordCount(text) > 2)).toEqual([]);
  });

  test('can be loaded by the app', async () => {
    expect((await LOCALE_LOADERS[language]()).default.common.cancel).toBe(wordsOf(language).get('common.cancel'));
  });
});

test('every English key is used', () => {
  const source = ['app', 'src', 'server', 'core/contract', 'core/rules']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .concat('app.config.ts')
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n')
    .replace(/(['`](?:desk|mail|pages|privacy|faq)):/g, '$1.');
  // A key built at run time counts when it fits a template and the part filled in is named somewhere in the source.
  const templates = [...source.matchAll(/`([a-z]+\.[\w.]*\$\{[\w.]+\}[\w.]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replaceAll('.', '\\.').replace(/\$\{.*?\}/, '(.+)')}$`),
  );
  const names = new Set(source.match(/\w+/g));
  const literals = new Set(source.match(/(?<=['"])[\w.]+(?=['"])/g));
  const isNamed = (part = '') => names.has(part) || names.has(`code_${part}`) || literals.has(part);
  // The request page adds "Heading" or "Title" to the name of a section or step.
  const stem = (key) => (key.startsWith('pages.') ? key.replace(/(Heading|Title)$/, '') : key);
  const isUsed = (key) => literals.has(key) || templates.some((template) => isNamed(template.exec(stem(key))?.[1]));

  // The FAQ and the policy are shown whole, and the system shows the permission prompts.
  const keys = [...english.keys()].filter((key) => !/^(faq\.items|privacy\.sections|permissions)\./.test(key));
  expect(keys.filter((key) => !isUsed(key.replace(PLURAL, '')))).toEqual([]);
});
