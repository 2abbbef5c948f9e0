import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { parsePackSize } from '../../core/rules/pack-size';
import { readNamedFile } from '../../server/cli/read-file';
import { OperatorError } from '../../server/config/operator-error';
import { FIELDS } from '../../server/formats/price-lists/headings';
import { MAX_LINES } from '../../server/formats/tables/decode-text';
import { read, readFile } from '../support/price-lists';

describe('a list as people save it', () => {
  const CLEAN = 'sku,name,costPrice,stock,barcode\n007,"Käse, mild",1234.50,1500,050000463916\nB2,Rye,0.69,0,\n';
  const products = [
    { sku: '007', name: 'Käse, mild', costPrice: '1234.50', stock: 1500, barcodes: ['050000463916'] },
    { sku: 'B2', name: 'Rye', costPrice: '0.69', stock: 0, barcodes: [] },
  ];

  it.each([
    ['clean', CLEAN],
    ['with a BOM and Windows line ends', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['as UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
    ['with separate accents', CLEAN.normalize('NFD')],
    ['below a title, with its header repeated', `Price list, January\n\n${CLEAN}\n,,,,\n${CLEAN.split('\n')[0]}`],
    [
      'by a European spreadsheet',
      "sep=;\nSKU;Product name;Price;Cost (EUR);Qty;EAN;\n'007 ;Käse, mild ;9;1.234,50 €;1.500;'50000463916';\nB2;Rye;9;,69;0;;",
    ],
    [
      'with tabs, in another order',
      'UPC\tSTOCK\tCOST\tNAME\tSKU\n050000463916\t1500\t1234.5\tKäse, mild\t007\n\t0\t.69\tRye\tB2',
    ],
  ])('reads the same %s', async (_form, content) => {
    expect(await read(content)).toMatchObject({ products, refused: [], warnings: [] });
  });

  it('asks for the encoding, and then uses it', async () => {
    const bytes = Buffer.from(CLEAN, 'latin1');
    await expect(read(bytes)).rejects.toThrow(/Row 2, column "name": the bytes are not UTF-8.*--encoding/);
    expect((await read(bytes, { encoding: 'windows-1252' })).products).toEqual(products);
  });

  it('names the cause for UTF-16 without a byte-order mark, and for a renamed workbook', async () => {
    const bytes = Buffer.from(CLEAN, 'utf16le');
    await expect(read(bytes)).rejects.toThrow(/not UTF-8 text.*--encoding utf-16le/);
    expect((await read(bytes, { encoding: 'utf-16le' })).products).toEqual(products);
    await expect(read(readFileSync('tests/fixtures/price-list.xlsx'))).rejects.toThrow(/ends in \.xlsx/);
  });

  it.each([
    ['Cost (USD)', '1.00', 'EUR', ['USD']],
    ['Cost', '£1.00', 'EUR', ['£']],
    ['Cost', '$1.00', 'CAD', []],
  ])('warns once when "%s" of %s is not in %s', async (heading, price, currency, marks) => {
    const { warnings } = await read(`sku,name,${heading}\nA,Rye,${price}\nB,Oats,${price}`, { currency });
    expect(warnings).toEqual(marks.map((mark) => expect.stringContaining(`marked ${mark} are taken as ${currency}`)));
  });

  it('either loads a damaged file or says why not', async () => {
    const damage = fc.tuple(fc.nat(CLEAN.length), fc.nat(3), fc.constantFrom('', '"', ',', ';', '\n', '\0', "'", '\t'));
    await fc.assert(
      fc.asyncProperty(fc.array(damage, { maxLength: 5 }), async (edits) => {
        const text = edits.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), CLEAN);
        const outcome = await read(text).catch((error) => error);
        if (outcome instanceof Error) expect(outcome).toBeInstanceOf(OperatorError);
        else expect(outcome.products.length + outcome.refused.length).toBeGreaterThan(0);
      }),
      { seed: 9, numRuns: 200 },
    );
  });
});

describe('bad rows', () => {
  it.each([
    ['A,Milk,,', 'Row 3, column "cost": the price is blank.'],
    ['A,Milk,"1,234",', 'Row 3, column "cost": "1,234" is ambiguous'],
    ['A,Milk,1,"7,6223E+12"', 'Row 3, column "ean": a spreadsheet turned'],
    ['A,Milk,1,29,', 'Row 3: the header has 4 cells, but this row has 5.'],
    ['A,2,', 'Row 3: the header has 4 cells, but this row has 3.'],
    ['A,"Milk,1,\nB,Pizza 12",2,', 'Row 3, column "name": a quote opens here'],
    [',,3,n/a', 'Row 3, column "sku": the row has no SKU, barcode or name'],
    ['A,#N/A,3,', 'Row 3, column "name": "#N/A"'],
    [`A,${'x'.repeat(301)},3,`, 'Row 3, column "name": 301 characters'],
  ])('refuses case %#, and keeps its neighbours', async (row, message) => {
    const { products, refused } = await read(`sku,name,cost,ean\nY,Tea,2,\n${row}\nZ,Jam,3,`);
    expect(refused).toEqual([expect.stringContaining(message)]);
    expect(products.map(({ sku }) => sku)).toEqual(['Y', 'Z']);
  });

  it('refuses a price in a second currency', async () => {
    expect((await read('sku,cost\nA,€1\nB,2\nC,$3')).refused).toEqual([expect.stringContaining('"$3" is not in €')]);
  });

  it('refuses every row of a SKU that has two prices', async () => {
    expect(await read('sku,cost\nA,1.00\nA,2')).toMatchObject({
      products: [],
      refused: [
        'Row 2, column "cost": "A" has two prices: 1.00 here and 2.00 in row 3.',
        'Row 3, column "cost": "A" has two prices: 2.00 here and 1.00 in row 2.',
      ],
    });
  });

  it.each([
    ['', [], 'is empty'],
    ['sku,name\n', [], 'no rows'],
    ['Šifra;Naziv\n1;Kruh', [], '#1 "Šifra", #2 "Naziv"'],
    ['stock,price\n4,1', [], '--map sku=Heading'],
    ['sku,price,Price\nA,1,2', [], 'both headed'],
    ['sku,price\nA,1', ['name=Naziv'], 'heading "Naziv"'],
    ['sku,price\nA,1', ['colour=x'], 'must be field=Heading'],
  ])('stops at the file %j with %j', (content, map, message) =>
    expect(read(content, { map })).rejects.toThrow(message),
  );

  it('stops at too many lines', () => expect(read('a\n'.repeat(MAX_LINES + 1))).rejects.toThrow('600,000 lines'));
});

describe('columns', () => {
  it('maps headings in any script, joins a unit and falls back to an offer price', async () => {
    const map = ['barcode=ברקוד', 'name=naziv', 'unit=Količina', 'unit=#4', 'costPrice=MPC', 'costPrice=Akcija'];
    const text = 'ברקוד;NAZIV;Količina;JM;MPC;Akcija\n0050000463916;Sok;0.70;L;0.00;1.50\n402277;Sir;1;kg;8.00;0.00';
    expect(await read(text, { map })).toMatchObject({
      products: [
        { sku: '050000463916', name: 'Sok', unit: '0.70 L', costPrice: '1.50' },
        { sku: '402277', barcodes: [], costPrice: '8.00' },
      ],
      warnings: [expect.stringContaining('"402277" is not a valid barcode')],
    });
  });

  it("restores the zero of seven digits, unless they are a store's own codes", async () => {
    const barcodesIn = async (text) => (await read(text)).products.flatMap(({ barcodes }) => barcodes);
    expect(await barcodesIn('ean,cost\n4252614,1')).toEqual(['04252614']);
    expect(await barcodesIn('ean,cost\n4252614,1\n4252615,1\n4252616,1')).toEqual([]);
  });

  it('spells a category as most rows do', async () => {
    const { products } = await read('sku,category\nA,DAIRY.\nB,Dairy\nC,Dairy');
    expect(products.map(({ category }) => category)).toEqual(['Dairy', 'Dairy', 'Dairy']);
  });

  it('reads a workbook with a title and a merged heading', async () => {
    const readWorkbook = async (sku) =>
      readFile(await readNamedFile('tests/fixtures/price-list.xlsx'), { map: ['name=Name + SKU', `sku=${sku}`] });
    await expect(readWorkbook('Name + SKU')).rejects.toThrow("--map 'sku=#2'");
    expect(await readWorkbook('#2')).toMatchObject({
      products: [
        { sku: '007', name: 'Whole milk', costPrice: '1.29', barcodes: ['050000463916'] },
        { sku: '1002', costPrice: '1234.00', barcodes: ['4006381333931'] },
      ],
      refused: [
        'Row 7, column "Cost": "1.234" has more than two decimals.',
        'Row 8, column "Cost": "2027-02-01" is not a number.',
      ],
    });
  });

  it.each([
    ['no header', 'K1,Barley,1.15\nK2,Salt,0.80'],
    ['no header, and known words in a row', 'K1,Barley,1.15,bag\nK2,Salt,0.80,unit'],
    ['no header, below a title', 'Week 12\nK1;Barley;1,15\nK2;Salt;0,80'],
    ['unknown headings, and a row that holds a position', 'Kod;Towar;Cena;Ile\nK1;Barley;1,15;2\nK2;Salt;0,80;1'],
    ['tildes', 'K1~Barley~1,15\nK2~Salt~0,80'],
  ])('reads every row by position, with %s', async (_form, content) => {
    const { products } = await read(content, { map: ['sku=#1', 'name=#2', 'costPrice=#3'] });
    expect(products).toMatchObject([
      { sku: 'K1', name: 'Barley', costPrice: '1.15' },
      { sku: 'K2', name: 'Salt', costPrice: '0.80' },
    ]);
  });

  it('never prefers an empty column, and says when a selling price is all there is', async () => {
    const list = await read('SKU,Code,Name,EAN,UPC,Cost,Retail price,Shelf\n,A,Rye,,050000463916,0.00,2.10,B4');
    expect(list).toMatchObject({
      products: [{ sku: 'A', barcodes: ['050000463916'], costPrice: '2.10' }],
      notes: ['"Cost" is empty, so the selling price in "Retail price" is used as the cost price.'],
      unusedColumns: ['SKU', 'EAN', 'Cost', 'Shelf'],
    });
  });

  it('takes a short description as the name, in a price list that has no other', async () => {
    expect((await read('Code,Description,Cost\nA,Rye,1.00')).products).toEqual([
      { sku: 'A', barcodes: [], name: 'Rye', costPrice: '1.00' },
    ]);
    expect((await read('Code,Description\nA,Baked daily')).products).toEqual([
      { sku: 'A', barcodes: [], description: 'Baked daily' },
    ]);
  });

  it('keeps the sizes of a typed list with offers, and never lets an offer raise a price', async () => {
    expect(await read('Name,Size,Regular price,Sale price\nA,1 l,2,1.50\nB,1 l,2,1.80\nC,1 l,2,2.50')).toMatchObject({
      platform: null,
      products: ['1.50', '1.80', '2.00'].map((costPrice) => ({ unit: '1 l', costPrice })),
    });
  });

  it('takes barcodes from every column, but does not mix costs with selling prices', async () => {
    expect(await read('SKU,EAN,UPC,Cost,Price\nA,96385074,,1,2\nB,,050000463916,1,2\nC,,,,2')).toMatchObject({
      products: [{ barcodes: ['96385074'] }, { barcodes: ['050000463916'] }],
      refused: [expect.stringContaining('"Price" is a selling price')],
    });
  });

  it.each([
    ['quantity', '6 x 500 ml', { unit: '6 x 500 ml' }],
    ['Quantity', '6', { stock: 6 }],
    ['Net weight (g)', '200', { unit: '200 g' }],
    ['WEIGHT （G）', '200', { unit: '200 g' }],
    ['Unit,Size', 'kg,2.5', { unit: '2.5 kg' }],
    ['Unit,Size', 'jar,340 g', { unit: '340 g' }],
    ['Quantity,Unit', '500,g', { unit: '500 g' }],
    ['Quantity,Unit', '20,kg', { unit: 'kg', stock: 20 }],
    ['Quantity,Unit,Stock', '2,kg,9', { unit: '2 kg', stock: 9 }],
    ['In stock', '24', { stock: 24 }],
    ['In stock?', 'no', { stock: 0 }],
    ['Stock', '-3', { stock: 0 }],
    ['Stock', '12.6', { stock: 12 }],
    ['Status', 'Archived', { active: false }],
    ['Discontinued', 'Y', { active: false }],
    ['Labels', '"Gluten-free, en:organic, local"', { labels: ['organic', 'gluten_free'] }],
    ['Vegan,Halal,Sold by weight', 'yes,no,x', { labels: ['vegan'], soldByWeight: true }],
    ['Brand', 'Salt &amp; Co&#8217;s', { brand: 'Salt & Co’s' }],
  ])('reads %s of %s', async (headings, cells, values) => {
    const { products } = await read(`sku,name,${headings}\nA,Rye,${cells}`);
    expect(products).toEqual([{ sku: 'A', name: 'Rye', barcodes: [], ...values }]);
  });
});

describe('rows that are no products', () => {
  it('skips titles, sections and totals with a reason, and files products under their section', async () => {
    const { products, skipped } = await read(
      'Farm list\nProduct,Unit,Price\n-- Roots --\nSwede,kg,1\n,Eggs:,\nDuck eggs,6 pcs,3\nTotal,,4',
    );
    expect(products).toMatchObject([
      { name: 'Swede', category: 'Roots' },
      { name: 'Duck eggs', category: 'Eggs' },
    ]);
    expect(skipped.join('\n')).toMatch(/^Row 1.*above.*\nRow 3.*title.*\nRow 5.*title.*\nRow 7.*total\.$/);
  });

  it('skips a ruled line, and a title with dashes beside it', async () => {
    const list = await read('Name,Price,Stock\nFruit,-,-\nPears,2,5\n---,---,---\nDairy,-,-\nMilk,1,5');
    expect(list).toMatchObject({ refused: [], products: [{ category: 'Fruit' }, { category: 'Dairy' }] });
  });

  it('tells a total from a product of that name', async () => {
    const { products } = await read('name,size,cost\nTotal,500 g,2\nFigs,200,3\nTotal,200,5');
    expect(products.map(({ costPrice }) => costPrice)).toEqual(['2.00', '3.00']);
  });

  it('accounts for every row', async () => {
    const line = fc.constantFrom(
      ...'A,Rye,1 A,Rye,2 B,Tea,3 ,Jam,2 DAIRY ,Total,9 sku,name,cost C,Oil, D,Oil,1,2'.split(' '),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(line), async (lines) => {
        const { products, repeats, skipped, refused } = await read(['sku,name,cost', 'Z,Figs,4', ...lines].join('\n'));
        expect(products.length + repeats + skipped.length + refused.length).toBe(lines.length + 1);
      }),
      { seed: 9, numRuns: 100 },
    );
  });
});

it('normalises no text before it has checked its length', async () => {
  const accents = `a${'\u0301'.repeat(32_000)}${'\u0316'.repeat(32_000)}`;
  const headings = ['Handle', 'Option1 Value', ...FIELDS.filter((field) => field !== 'variant')];
  const usual = { sku: 'A1', costPrice: '1' };
  const rows = headings.map((long) => headings.map((heading) => (heading === long ? accents : usual[heading])));
  const normalise = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalise.mockRestore());

  const map = ['inStock=inStock', 'salePrice=salePrice'];
  const { refused } = await read([headings, [accents], ...rows].join('\n'), { map });
  expect(refused).toEqual(headings.map(() => expect.stringContaining('64001 characters are too many')));
  await read(`sku,name,${accents}\nA,Rye,x`);
  expect(normalise.mock.contexts.filter((text) => text.length > 5000)).toHaveLength(0);
});

describe('columns that qualify another', () => {
  it.each([
    ['Name,Price per kg\nApples,2.40', 'kg'],
    ['Name,Preis / 100 g\nGouda,1.40', '100 g'],
    ['Name,Price,Pack\nOats,1.00,1kg', '1kg'],
    ['Name,Price,Pack\nOats,1.00,12', undefined],
  ])('finds the pack size of %j', async (list, unit) => {
    expect((await read(list, { map: ['costPrice=#2'] })).products[0].unit).toBe(unit);
  });

  it.each([
    ['an offer where it is lower', 'Olives;2,00;\nBeans;1,20;0,96', ['2.00', '0.96'], []],
    ['no offer where it is higher', 'Olives;2,00;2,80\nBeans;1,20;1,60', ['2.00', '1.20'], ['Sale price']],
  ])('takes "Sale price" beside "Price" as %s', async (_as, rows, prices, unused) => {
    const { products, unusedColumns } = await read(`Name;Price;Sale price\n${rows}`);
    expect(products.map(({ costPrice }) => costPrice)).toEqual(prices);
    expect(unusedColumns).toEqual(unused);
  });

  it.each(['Net weight (g),Drained weight (g)', 'net_weight_g,drained_weight_g', 'Inhalt (g),Abtropfgewicht in g'])(
    'prices by the drained weight under %s',
    async (headings) => {
      const { products } = await read(`Name,${headings},Price\nOlives,350,200,2.00\nRice,500,,1.20\nTea,80,0,3.00`);
      expect(products.map(({ unit }) => parsePackSize(unit).micros)).toEqual([200_000, 500_000, 80_000]);
    },
  );
});
