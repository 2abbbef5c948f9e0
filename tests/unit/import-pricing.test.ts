import { describe, expect, it } from 'vitest';
import { read } from '../support/price-lists';

describe('tax and deposits', () => {
  const priced = (headings, cells, options) => read(`sku;${headings}\nA;${cells}`, options);

  it.each([
    ['Price;VAT %;Price incl. VAT', '2.00;7;2.14', {}, '2.14', 7],
    ['Cost;VAT;Gross price', '2.00;7%;2.14', {}, '2.14', 7],
    ['Cost ex VAT;VAT;Retail price inc VAT', '2.00;7%;3.49', {}, '2.14', 7],
    ['Preis netto;MwSt', '0,50;19', {}, '0.60', 19],
    ['Prix HT (EUR);Taux de TVA', '1,00;0,055', {}, '1.06', 5.5],
    ['Nettopreis;USt-Satz', '2,00;7', {}, '2.14', 7],
    ['Preço s/ IVA;Taxa IVA', '2,00;6', {}, '2.12', 6],
    ['Price;Price inc 7% VAT', '2.00;2.14', {}, '2.14', undefined],
    ['Price;VATRate;PriceInclVAT', '2.00;7;2.14', {}, '2.14', 7],
    ['Price;VAT rate', '2.00;0', {}, '2.00', 0],
    ['Price;VAT rate', '2.00;7', { tax: 'included' }, '2.00', 7],
    ['Price;VAT rate', '2.00;7', { tax: 'excluded' }, '2.14', 7],
    ['Net price', '2.00', { vatRate: 20 }, '2.40', 20],
    ['costPrice;vatRate', '2.00;7', {}, '2.00', 7],
    ['Net;VAT;Gross', '2.00;0.14;2.14', {}, '2.14', undefined],
  ])('reads %s of %s with %j', async (headings, cells, options, costPrice, vatRate) => {
    expect((await priced(headings, cells, options)).products).toEqual([{ sku: 'A', barcodes: [], costPrice, vatRate }]);
  });

  it.each([
    ['Price;VAT %', '2.00;7', '--tax included, or --tax excluded'],
    ['Prezzo;Aliquota IVA', '2,00;4', '--tax included, or --tax excluded'],
    ['Price excl. VAT', '2.00', '--vat-rate'],
    ['Net price;VAT', '2.00;0.14', 'amounts or codes'],
    ['Price;VAT', '2.00;B', 'amounts or codes'],
  ])('stops at %s of %s', (headings, cells, advice) => expect(priced(headings, cells)).rejects.toThrow(advice));

  it.each([
    ['Price;Deposit', {}, '1.00'],
    ['Price;Deposit', { deposit: 'excluded' }, '1.25'],
    ['Preis inkl. MwSt. zzgl. Pfand;Pfand', {}, '1.25'],
  ])('reads %s with %j', async (headings, options, costPrice) => {
    expect((await priced(headings, '1.00;0.25', options)).products).toMatchObject([{ costPrice, deposit: '0.25' }]);
  });
});
