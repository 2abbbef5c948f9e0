import { readGtin } from './barcode';

type ScannedCode =
  | { kind: 'barcode'; gtins: string[] }
  | { kind: 'product'; productId: string }
  | { kind: 'payment'; reference: string }
  | { kind: 'wrong_check_digit' }
  | { kind: 'unknown' };

const APP_SCHEME = 'storedelivery://';

// Patterns rather than URL, whose parts React Native does not fully implement. A link is only read, never opened.
const PAYMENT_LINK = /^storedelivery:\/\/pay\/([\w-]{10,64})$/i;
const PRODUCT_LINK =
  /^(?:storedelivery:\/\/?|https?:\/\/[^\s/?#]+)\/product\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/?(?:[?#].*)?$/i;
const GS1_DIGITAL_LINK = /^https?:\/\/[^\s/?#]+(?:\/[^\s/?#]+)*?\/(?:01|gtin)\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;

/** Says what a scanned or typed code stands for. */
export function readScannedCode(text: string): ScannedCode {
  const code = text.trim();

  const reference = PAYMENT_LINK.exec(code)?.[1];
  if (reference) return { kind: 'payment', reference };

  const productId = PRODUCT_LINK.exec(code)?.[1];
  if (productId) return { kind: 'product', productId: productId.toLowerCase() };

  const reading = readGtin(GS1_DIGITAL_LINK.exec(code)?.[1] ?? code);
  if ('gtins' in reading) return { kind: 'barcode', gtins: reading.gtins };
  return { kind: reading.problem === 'check_digit' ? 'wrong_check_digit' : 'unknown' };
}

export function paymentQrText(reference: string): string {
  return `${APP_SCHEME}pay/${reference}`;
}

export function productLink(origin: string, productId: string): string {
  return `${origin.replace(/\/$/, '')}/product/${productId}`;
}
