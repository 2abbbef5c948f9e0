import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readGtin } from '../../core/rules/barcode';
import { paymentCodeToType, paymentQrText, productLink, readScannedCode } from '../../core/rules/scanned-code';

const PRODUCT_ID = '0b9f6c1e-5a52-4d0c-9d7e-3f1a2b4c5d6e';

describe('barcodes', () => {
  it.each(['050000463916', '0050000463916', '00050000463916', ' 0 50000 46391 6\n', '٠٥٠٠٠٠٤٦٣٩١٦'])(
    'reads %j as the one number',
    (text) => expect(readGtin(text)).toEqual({ gtins: ['00050000463916'] }),
  );

  it('expands a UPC-E', () => expect(readGtin('04252614')).toEqual({ gtins: ['00042100005264'] }));

  it('reads an EAN-8', () => expect(readGtin('96385074')).toEqual({ gtins: ['00000096385074'] }));

  it('offers both readings of eight digits that are right as UPC-E and as EAN-8', () => {
    expect(readGtin('01234565')).toEqual({ gtins: ['00012345000065', '00000001234565'] });
  });

  it.each(['', '12345', '00000000', '40063813339310000', 'milk', '7,6223E+12'])('says %j is no barcode', (text) => {
    expect(readGtin(text)).toEqual({ problem: 'not_a_barcode' });
  });

  it('accepts exactly one check digit for any EAN-13', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[1-9]\d{11}$/), (body) => {
        const accepted = [...'0123456789'].filter((digit) => 'gtins' in readGtin(body + digit));
        expect(accepted).toHaveLength(1);
      }),
      { seed: 4 },
    );
  });
});

describe('scanned codes', () => {
  it.each([paymentCodeToType('0a1b2c3d4e5f60718293a4b5c6d7e8f9'), 'oa1b-2c3d-4e5f-6O71'])(
    'reads %j as a typed payment code',
    (text) => {
      expect(readScannedCode(text)).toEqual({ kind: 'payment', reference: '0a1b2c3d4e5f6071' });
    },
  );

  it('tells a wrong check digit from an unknown code', () => {
    expect(readScannedCode('050000463917')).toEqual({ kind: 'wrong_check_digit' });
  });

  it.each(['https://example.com/01/09521234543213/10/A?17=261231', 'HTTPS://EXAMPLE.COM/SHOP/01/9521234543213'])(
    'takes the number from the GS1 Digital Link %s',
    (link) => expect(readScannedCode(link)).toEqual({ kind: 'barcode', gtins: ['09521234543213'] }),
  );

  it.each([
    productLink('https://shop.example/', PRODUCT_ID),
    `http://localhost:8080/product/${PRODUCT_ID.toUpperCase()}?from=share`,
    `storedelivery://product/${PRODUCT_ID}`,
  ])('reads the product link %s', (link) => {
    expect(readScannedCode(link)).toEqual({ kind: 'product', productId: PRODUCT_ID });
  });

  it('reads back a payment reference', () => {
    expect(readScannedCode(paymentQrText('aB3_x-9QrStu'))).toEqual({ kind: 'payment', reference: 'aB3_x-9QrStu' });
  });

  it.each([
    'https://example.com/',
    'https://example.com/product/42',
    'https://example.com/?next=/01/09521234543213',
    'https://example.com/pay/aB3_x-9QrStu',
    'storedelivery://pay/short',
    'WIFI:S:home;;',
  ])('does not know %s', (text) => expect(readScannedCode(text)).toEqual({ kind: 'unknown' }));
});
