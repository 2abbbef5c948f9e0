import { expect, onTestFinished, test, vi } from 'vitest';
import { LANGUAGES } from '../../core/rules/languages';
import { DATE_LOCALE_LOADERS } from '../../src/i18n/date-locales';
import { createFormat } from '../../src/i18n/format';

const inKilometres = (distance) => `${distance} km`;
const formatFor = (language) => createFormat(language, 'EUR', inKilometres);
const evening = new Date(2027, 2, 14, 21, 5);

test('money and distance follow the language', () => {
  expect(formatFor('en').money('1234.50')).toBe('€1,234.50');
  expect(formatFor('de').money('1234.50')).toBe('1.234,50\u00a0€');
  expect(formatFor('ar').money('3.28')).toContain('3.28');
  expect(formatFor('fr').distance(1.26)).toBe('1,3 km');
});

test('Arabic prices keep Western digits on an engine that ignores the numbering system', () => {
  const { NumberFormat } = Intl;
  const engine = vi.spyOn(Intl, 'NumberFormat').mockImplementation(function (_, options) {
    return new NumberFormat('ar-EG', options);
  });
  onTestFinished(() => engine.mockRestore());
  expect(createFormat('ar', 'CHF', inKilometres).money('1234.50')).toContain('1,234.50');
  expect(engine).toHaveBeenCalled();
});

test('money has no sign until the server has named its currency', () => {
  expect(createFormat('en', undefined, inKilometres).money('4.00')).toBe('4.00');
});

test('English dates are British', () => {
  expect(formatFor('en').dateTime(evening)).toBe('14 Mar 2027 21:05');
});

test.each(LANGUAGES)('a time in %s has no English AM or PM', async (language) => {
  await DATE_LOCALE_LOADERS[language]?.();
  const { time, dateTime } = formatFor(language);
  expect(`${time(evening)} ${dateTime(evening)}`).not.toMatch(/[AP]M/);
});

test('a moment just ahead of the device clock is not in the future', () => {
  expect(formatFor('en').age(Date.now() + 120_000)).toBe('a few seconds ago');
});

test.each(LANGUAGES.filter((language) => language !== 'en'))('%s has its own words for age', async (language) => {
  await DATE_LOCALE_LOADERS[language]();
  expect(formatFor(language).age(0)).not.toContain('years ago');
});
