import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packsFor, readShoppingList } from '../../core/rules/shopping-list';

const read = (list) =>
  readShoppingList(list).map(
    ({ text, count, amount }) => `${count}|${text}${amount ? `|${amount.micros / 1e6} ${amount.per}` : ''}`,
  );

// prettier-ignore
test.each([
  ['2 milk, eggs, 500 g tomatoes', ['2|milk', '1|eggs', '1|tomatoes|0.5 kg']],
  ['Dairy:\r\n- [ ] milk\n- [x] 2 eggs\n\n• tea • jam\n☑️ rice ✅\n* oats\n---', ['1|milk', '2|eggs', '1|tea', '1|jam', '1|rice', '1|oats']],
  ['1. milk\n2) 3 eggs\n10. tea\n4️⃣ jam', ['1|milk', '3|eggs', '1|tea', '1|jam']],
  ['2x milk; milk x3; milk (4); milk 5; 6 × milk; 2 xylitol', ['2|milk', '3|milk', '4|milk', '5|milk', '6|milk', '2|xylitol']],
  ['1,5 kg Kartoffeln,Mehl 1.000 g, ½ l Milch, 1½ kg Äpfel', ['1|Kartoffeln|1.5 kg', '1|Mehl|1 kg', '1|Milch|0.5 l', '1|Äpfel|1.5 kg']],
  ['2 x 400g beans, cola 6x330ml, 2 lemons', ['2|beans|0.4 kg', '6|cola|0.33 l', '2|lemons']],
  ['3 cans of tuna, a dozen eggs, a bag of rice, 1 kg de tomates', ['3|tuna', '1|eggs|12 each', '1|rice', '1|tomates|1 kg']],
  ['2% milk, 7up, chocolate 70%, flour 00, Mehl 405', ['1|2% milk', '1|7up', '1|chocolate 70%', '1|flour 00', '1|Mehl 405']],
  ['٢ حليب، ٥٠٠ غرام طماطم، ١٫٥ كيلو أرز', ['2|حليب', '1|طماطم|0.5 kg', '1|أرز|1.5 kg']],
  ['२ दूध, ५०० ग्राम टमाटर', ['2|दूध', '1|टमाटर|0.5 kg']],
  ['２瓶牛奶，鸡蛋、番茄500克、牛奶3盒', ['2|牛奶', '1|鸡蛋', '1|番茄|0.5 kg', '3|牛奶']],
  ['2 хліб, молоко 2 л', ['2|хліб', '1|молоко|2 l']],
])('reads %j', (list, entries) => {
  expect(read(list)).toEqual(entries);
});

test.each([
  ['500 g tomatoes', '250 g', 2],
  ['500 g tomatoes', '450 g', 1],
  ['500 g tomatoes', '1 kg', 1],
  ['500 g tomatoes', 'a punnet', 1],
  ['2 x 1 l milk', '500 ml', 4],
  ['2 milk', '1 l', 2],
  ['12 eggs', '6 pcs', 2],
  ['2 eggs', '6 pcs', 2],
  ['6 eggs', '10 pcs', 1],
  ['6 milk', '1 l', 6],
  ['3 pcs lemons', '', 3],
  ['6 beer', '6 x 330 ml', 1],
  ['12 beer', '6×0,5 L', 2],
  ['2 beer', '6 x 330 ml', 2],
  ['2 beer', '0 x 330 ml', 2],
  ['4 l beer', '4 x 500 ml', 2],
])('%s in packs of %j is %i', (list, unit, packs) => {
  expect(packsFor(readShoppingList(list)[0], { name: 'Goods', unit })).toBe(packs);
});

test('a multipack may stand in the name, where a length by a width is none', () => {
  const [six] = readShoppingList('6 things');
  expect(packsFor(six, { name: 'LAGER 6X0,5L CAN', unit: '3 l' })).toBe(1);
  expect(packsFor(six, { name: 'Cloth 30 x 40 cm', unit: '' })).toBe(6);
});

test('pieces of what is sold by weight are not taken for kilograms', () => {
  const entries = readShoppingList('6 bananas, 2 pcs bananas, 2 bananas, 6 kg bananas');
  expect(entries.map((entry) => packsFor(entry, { unit: '1 kg', soldByWeight: true }))).toEqual([1, 1, 2, 6]);
});

test('any text gives entries with words and a whole number of packs', () => {
  const piece = fc.oneof(
    fc.string({ maxLength: 3 }),
    fc.constantFrom('0', '1/0', '999', ' kg ', 'x', ',', '\n', '½', 'tea'),
  );
  for (const pieces of fc.sample(fc.array(piece), { seed: 19, numRuns: 2000 })) {
    for (const entry of readShoppingList(pieces.join(''))) {
      expect(`${packsFor(entry, { unit: '250 g' })} ${entry.text}`).toMatch(/^[1-9]\d{0,2} \S/);
    }
  }
});
