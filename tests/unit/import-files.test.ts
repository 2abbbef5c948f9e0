import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readNamedFile } from '../../server/cli/read-file';
import { readMapping } from '../../server/formats/price-lists/map-columns';
import { MAX_LINES } from '../../server/formats/tables/decode-text';
import { readPriceList } from '../../server/formats/price-lists/read-price-list';
import { describeProblem } from '../../server/formats/tables/table';
import { OperatorError } from '../../server/config/operator-error';
import { useScratchFiles } from '../support/scratch';

const write = useScratchFiles();

async function readFile(file, { map = [], ...options } = {}) {
  const list = await readPriceList(await readNamedFile(file), {
    encoding: 'utf-8',
    currency: 'EUR',
    mapping: readMapping(map),
    ...options,
  });
  const products = [...list.products.values()].map(({ sku, barcodes, values }) => ({ sku, barcodes, ...values }));
  return { products, refused: list.refused.map(describeProblem), warnings: list.warnings.map(describeProblem) };
}
const read = (content, options) => readFile(write(content), options);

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
    expect(await read(content)).toEqual({ products, refused: [], warnings: [] });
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
    [',Total,3,', 'Row 3, column "sku": the row has neither'],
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
        'Row 2, column "cost": SKU "A" has two prices: 1.00 here and 2.00 in row 3.',
        'Row 3, column "cost": SKU "A" has two prices: 2.00 here and 1.00 in row 2.',
      ],
    });
  });

  it.each([
    ['', [], 'is empty'],
    ['sku,name\n', [], 'no products'],
    ['Šifra;Naziv\n1;Kruh', [], '#1 "Šifra", #2 "Naziv"'],
    ['name,price\nTea,1', [], '--map sku=Heading'],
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
    const readWorkbook = (sku) =>
      readFile('tests/fixtures/price-list.xlsx', { map: ['name=Name + SKU', `sku=${sku}`] });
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

  it("reads Shopify's variants, at cost", async () => {
    const { products, refused } = await read(
      `Handle,Title,Body (HTML),Vendor,Product Category,Type,Option1 Value,Variant SKU,Variant Inventory Qty,Variant Price,Image Src,Cost per item,Status
tea,Green tea,<p>Mild &amp; fresh</p>,Leaf,Food > Tea,,100 g,'01,4,3.99,a.jpg,2.10,active
tea,,,,,,250 g,'02,0,7.99,,4.80,
tea,,,,,,,,,,b.jpg,,
jam,Plum jam,,Orchard,,Spreads,Default Title,J,9,2.99,,1.50,draft`,
    );
    const tea = { brand: 'Leaf', category: 'Tea', description: 'Mild & fresh', active: true };
    expect(refused).toEqual([]);
    expect(products).toMatchObject([
      { ...tea, sku: '01', name: 'Green tea, 100 g', costPrice: '2.10', stock: 4 },
      { ...tea, sku: '02', name: 'Green tea, 250 g', costPrice: '4.80', stock: 0 },
      { sku: 'J', name: 'Plum jam', category: 'Spreads', active: false },
    ]);
  });

  it("reads WooCommerce's variations", async () => {
    const { products, refused } = await read(
      `ID,Type,SKU,Name,Published,In stock?,Stock,Sale price,Regular price,Categories,Parent
1,variable,,Honey,1,1,,,,"Pantry > Sweet, Offers",
2,variation,H1,Honey - 500 g,1,1,6,4,5.5,,id:1
3,simple,S,Salt,'-1,1,,,0.8,Pantry,`,
      { stock: 20 },
    );
    expect(refused).toEqual([]);
    expect(products).toMatchObject([
      { sku: 'H1', name: 'Honey - 500 g', category: 'Sweet', costPrice: '5.50', stock: 6, active: true },
      { sku: 'S', category: 'Pantry', stock: 20, active: false },
    ]);
  });
});
