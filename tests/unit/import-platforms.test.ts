import { describe, expect, it } from 'vitest';
import { read } from '../support/price-lists';

const column = ({ products }, field) => products.map((product) => product[field]);

describe('Shopify', () => {
  it('reads variants at cost, with what they inherit', async () => {
    const list = await read(
      `Handle,Title,Body (HTML),Vendor,Product Category,Type,Tags,Option1 Value,Variant SKU,Variant Inventory Qty,Variant Price,Image Src,Cost per item,Status
tea,Green tea,<p>Mild &amp; fresh</p>,Leaf,Food > Tea,,"new, organic",100 g,'01,4,3.99,a.jpg,2.10,active
Tea,,,,,,,250 g,'02,0,7.99,,4.80,
tea,,,,,,,,,,,b.jpg,,
jam,Plum jam,,Orchard,,Spreads,,Default Title,J,9,2.99,,1.50,draft`,
    );
    const tea = { brand: 'Leaf', category: 'Tea', description: 'Mild & fresh', labels: ['organic'], active: true };
    expect(list).toMatchObject({
      refused: [],
      skipped: ['Row 4: it only adds a picture.'],
      unusedColumns: ['Variant Price', 'Image Src'],
      products: [
        { ...tea, sku: '01', name: 'Green tea, 100 g', costPrice: '2.10', stock: 4 },
        { ...tea, sku: '02', name: 'Green tea, 250 g', costPrice: '4.80', stock: 0 },
        { sku: 'J', name: 'Plum jam', category: 'Spreads', active: false },
      ],
    });
  });

  it('reads the newer headings, without SKUs, costs or counted stock', async () => {
    const list = await read(
      `Title,URL handle,Published on online store,Status,SKU,Option1 value,Price,Cost per item,Unit price total measure,Unit price total measure unit,Inventory tracker,Inventory quantity,Weight value (grams),Gift card
Rye flour,rye,TRUE,Active,,Fine,2.00,,1,kg,,0,1050,FALSE
,rye,,,,Coarse,2.00,,1,kg,shopify,0,1050,
Voucher,voucher,TRUE,Active,,10,10.00,,,,,0,0,TRUE
Spelt,spelt,FALSE,Active,,Default Title,3.00,,,,shopify,4,500,FALSE`,
      { stock: 20 },
    );
    expect(list.products).toMatchObject([
      { name: 'Rye flour, Fine', unit: '1 kg', stock: 20, active: true },
      { name: 'Rye flour, Coarse', stock: 0 },
      { name: 'Spelt', active: false },
    ]);
    expect(list.notes).toEqual([expect.stringContaining('selling price in "Price"')]);
  });
});

describe('WooCommerce', () => {
  it('reads variations, drafts and what is in stock', async () => {
    const list = await read(
      `ID,Type,SKU,Name,Published,In stock?,Stock,Weight (kg),Regular price,Categories,Parent,Attribute 1 value(s)
1,variable,,Honey,1,1,5,,,"Pantry > Jam &amp; honey, Offers",,"500 g, 1 kg"
2,variation,H1,Honey - 500 g,1,1,parent,0.8,5.5,,id:1,500 g
3,variation,,Honey,1,1,parent,1.5,9,,id:1,1 kg
4,simple,S,Salt,1,0,,,0.8,Pantry,,"Fine, Coarse"
5,simple,P,Pepper,2,1,,,1.8,Pantry,,
6,variable,T,Tea,'-1,1,,,,Tea,,Green
7,variation,T1,Tea,1,1,3,,2,,T,Green`,
      { stock: 20 },
    );
    expect(list.products).toMatchObject([
      { sku: 'H1', name: 'Honey - 500 g', category: 'Jam & honey', costPrice: '5.50', stock: 3, active: true },
      { name: 'Honey, 1 kg', stock: 2 },
      { name: 'Salt', stock: 0, active: true },
      { name: 'Pepper', stock: 20, active: false },
      { name: 'Tea, Green', active: false },
    ]);
    expect(list.unusedColumns).toEqual(['Weight (kg)']);
  });

  it("takes a sale price within its dates, by the store's calendar", async () => {
    const list = await read(
      `Typ,Artikelnummer,"Datum, an dem Angebotspreis beginnt","Datum, an dem Angebotspreis endet",Angebotspreis,Regulärer Preis
simple,A,,,"1,50",2
simple,B,2030-06-16 0:00:00,2030-06-16 23:59:59,"1,50",2
simple,C,,2030-06-15 23:59:59,"1,50",2
simple,D,2030-06-17,,"1,50",2
simple,E,01/02/2030,,"1,50",2
simple,F,01.06.2030 00:00,01.07.2030 23:59,"1,50",2`,
      { now: new Date('2030-06-15T22:30Z'), timeZone: 'Europe/Berlin' },
    );
    expect(column(list, 'costPrice')).toEqual(['1.50', '1.50', '2.00', '2.00', '1.50']);
    expect(list.refused).toEqual([expect.stringContaining('"01/02/2030"')]);
  });

  it.each([
    'Type,Artikelnummer,Naam,Gepubliceerd,Zichtbaarheid in catalogus,Einddatum actieprijs,Op voorraad?,Voorraad,Actieprijs,Reguliere prijs,Categorieën,Hoofd,Waarde eigenschap 1',
    'Tipo,COD,Nome,Pubblicato,Visibilità nel catalogo,Termine data del prezzo di vendita,In stock?,Magazzino,Prezzo in offerta,Prezzo di listino,Categorie,Genitore,Attributo 1 valuta(e)',
    'Tipo,SKU,Nome,Publicado,Visibilidade no catálogo,Data de preço promocional termina em,Em estoque?,Estoque,Preço promocional,Preço,Categorias,Ascendente,Valores do atributo 1',
  ])('reads the headings %s', async (header) => {
    const list = await read(`${header}
variable,T,Tea,-1,visible,,1,,,,Drinks > Tea,,Green
variation,T1,Tea,1,visible,,1,3,1.50,2,,T,Green
simple,S,Salt,1,visible,2030-01-31,0,,0.50,0.80,Pantry,,`);
    expect(list.unusedColumns).toEqual([]);
    expect(list.products).toMatchObject([
      { sku: 'T1', name: 'Tea, Green', category: 'Tea', costPrice: '1.50', stock: 3, active: false },
      { sku: 'S', costPrice: '0.80', stock: 0, active: true },
    ]);
  });

  it('prefers a cost to a sale price', async () => {
    const list = await read('Type,SKU,Sale price,Regular price,Cost of goods\nsimple,A,3,4,2');
    expect(column(list, 'costPrice')).toEqual(['2.00']);
  });
});

describe('Square', () => {
  const TWO_LOCATIONS = `Token,Item Name,Variation Name,SKU,Price,Archived,Enabled Quay,Current Quantity Quay,New Quantity Quay,Price Quay,Current Quantity Hill,Tax - VAT (20%)
a,Muesli,Small,,3.00,N,Y,11,,,1,N
b,Muesli,Large,,5.00,N,Y,4,9,5.50,1,N
c,Fudge,Regular,F,2.40,N,N,7,,,1,Y
d,Stollen,Regular,S,6.00,Y,Y,2,,,1,N
e,Sundries,Regular,,variable,N,Y,,,,,N`;

  it("asks which location is the store's, then reads its columns", async () => {
    await expect(read(TWO_LOCATIONS)).rejects.toThrow('--map stock="Current Quantity Quay"');
    expect(await read(TWO_LOCATIONS, { map: ['stock=Current Quantity Quay'] })).toMatchObject({
      products: [
        { name: 'Muesli, Small', costPrice: '3.00', stock: 11, active: true },
        { name: 'Muesli, Large', costPrice: '5.50', stock: 4 },
        { name: 'Fudge', costPrice: '2.40', vatRate: 20, active: false },
        { name: 'Stollen', active: false },
      ],
      skipped: ['Row 6: its price is typed in at the till.'],
    });
  });

  it('takes a new quantity over the current one, and asks about a sales tax', async () => {
    const oneLocation = TWO_LOCATIONS.replace('Current Quantity Hill', 'Note');
    expect(column(await read(oneLocation), 'stock')).toEqual([11, 9, 7, 2]);
    await expect(read(oneLocation.replace('VAT', 'Sales Tax'))).rejects.toThrow('--tax');
  });
});

it('reads Open Food Network, whose variants may share a SKU or have none', async () => {
  const list = await read(
    `producer,sku,name,display_name,units,unit_type,variant_unit_name,price,on_hand,on_demand
Mill Farm,C,Carrots,Washed,2,kg,,3.00,15,0
Mill Farm,C,Carrots,Muddy,5,kg,,6.00,0,0
Mill Farm,,Chard,,1,,bunch,1.50,0,1
Glebe Farm,,Chard,,1,,bunch,1.70,6,0`,
    { stock: 20 },
  );
  expect(list.products).toMatchObject([
    { name: 'Carrots, Washed', unit: '2 kg', stock: 15, supplier: 'Mill Farm' },
    { name: 'Carrots, Muddy', unit: '5 kg', stock: 0 },
    { name: 'Chard', unit: '1 bunch', stock: 20 },
    { name: 'Chard', costPrice: '1.70', supplier: 'Glebe Farm' },
  ]);
});

it("leaves Square's token out of a category, and a name out of its variation", async () => {
  const list = await read(
    'Token,Item Name,Variation Name,Categories,Price\nT,Milk,Milk 2 l,Dairy (A2B3C4D5E6F7G2H3J4K5L6M7),2',
  );
  expect(list.products).toMatchObject([{ name: 'Milk 2 l', category: 'Dairy' }]);
});

it('reads Open Food Facts, whose quantities are not all sizes', async () => {
  const list = await read(
    `code\tproduct_name\tquantity\tbrands\tcategories\tprice
96385074\tPlum jam\t340g\tOrchard,Orchard Row\tSpreads, Sweet spreads, fr:Confitures\t2
12\tEggs\t6\t\tEggs\t2`,
  );
  expect(list.products).toEqual([
    {
      sku: '96385074',
      barcodes: ['96385074'],
      name: 'Plum jam',
      unit: '340g',
      brand: 'Orchard',
      category: 'Confitures',
      costPrice: '2.00',
    },
    { sku: '12', barcodes: [], name: 'Eggs', unit: '6', category: 'Eggs', costPrice: '2.00' },
  ]);
});
