import { expect, test } from 'vitest';
import { detectLanguage } from '../../server/modules/catalogue/search/detect-language';

test.each([
  ['eng', 'Bananas, Tomatoes, Pasta, Olive oil, Whole milk', ''],
  ['eng', 'Bananas, Tomatoes, Pasta, Olive oil, Whole milk', 'NL'],
  ['eng', 'Gala apples, Pears, Cox apples, Jazz apples, Dried apples', ''],
  ['eng', '123, 4 x 5', '1?'],
  ['deu', 'Vollmilch, Butter, Eier, Brot, Milchschokolade, Kartoffeln, Zucker', ''],
  ['nld', 'Halfvolle melk, Kaas, Brood, Appels, Pindakaas, Aardappelen', 'NL'],
  ['fra', 'Lait entier, Pain, Pommes, Beurre', ''],
  ['spa', 'Leche entera, Chocolate con leche, Pan, Arroz', 'MX'],
  ['ita', 'Latte intero, Pane, Pomodori, Cioccolato al latte', 'DE'],
  ['por', 'Leite meio gordo, Pão, Arroz, Queijo', ''],
  ['pol', 'Mleko, Chleb, Masło', ''],
  ['tur', 'Tam yağlı süt, Ekmek, Domates', ''],
  ['ukr', 'Яблуко червоне, Coca-Cola Zero', ''],
  ['ara', 'الحليب الطازج, أرز', ''],
  ['hin', 'ताज़ा दूध, दही', ''],
  ['cmn', '蒙牛纯牛奶 250 ml, Coca Cola 可口可乐, 大米 5 kg', ''],
])('%s is the language of %s, in the country "%s"', async (language, names, country) => {
  expect(await detectLanguage(names.split(', '), country)).toBe(language);
});
