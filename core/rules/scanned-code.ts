import { readGtin } from './barcode';
import { normaliseDigits } from './digits';

type ScannedCode =
  | { kind: 'barcode'; gtins: string[] }
  | { kind: 'product'; productId: string }
  | { kind: 'payment'; reference: string }
  | { kind: 'wrong_check_digit' }
  | { kind: 'unknown' };

export const TYPED_REFERENCE_LENGTH = 16;
export const APP_SCHEME = 'storedelivery://';

// Patterns rather than URL, whose parts React Native does not fully implement. A link is only read, never opened.
const PAYMENT_LINK = /^storedelivery:\/\/pay\/([\w-]{10,64})$/i;
// A whole reference or its first half. No barcode is as long as either.
const TYPED_REFERENCE = /^(?:[\da-f]{16}){1,2}$/;
const PRODUCT_LINK =
  /^(?:storedelivery:\/\/?|https?:\/\/[^\s/?#]+)\/product\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/?(?:[?#].*)?$/i;
const GS1_DIGITAL_LINK = /^https?:\/\/[^\s/?#]+(?:\/[^\s/?#]+)*?\/(?:01|gtin)\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;

/** Says what a scanned or typed code stands for. */
export function readScannedCode(text: string): ScannedCode {
  const code = text.trim();

  const reference = PAYMENT_LINK.exec(code)?.[1];
  if (reference) return { kind: 'payment', reference };

  const typed = normaliseDigits(code).replaceAll('-', '').toLowerCase().replaceAll('o', '0');
  if (TYPED_REFERENCE.test(typed)) return { kind: 'payment', reference: typed };

  const productId = PRODUCT_LINK.exec(code)?.[1];
  if (productId) return { kind: 'product', productId: productId.toLowerCase() };

  const reading = readGtin(GS1_DIGITAL_LINK.exec(code)?.[1] ?? code);
  if ('gtins' in reading) return { kind: 'barcode', gtins: reading.gtins };
  return { kind: reading.problem === 'check_digit' ? 'wrong_check_digit' : 'unknown' };
}

export function paymentQrText(reference: string): string {
  return `${APP_SCHEME}pay/${reference}`;
}

/** What to print under a payment's QR code, for someone without a camera: the reference's first half, in fours. */
export function paymentCodeToType(reference: string): string {
  return reference
    .slice(0, TYPED_REFERENCE_LENGTH)
    .toUpperCase()
    .replace(/.{4}(?!$)/g, '$& ');
}

export function productLink(origin: string, productId: string): string {
  return `${origin.replace(/\/$/, '')}/product/${productId}`;
}
