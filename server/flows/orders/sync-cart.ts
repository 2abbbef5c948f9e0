import type { CartEdit, CartItem } from '../../../core/contract/cart';
import type { Product } from '../../../core/contract/catalogue';
import { applyCartEdit } from '../../../core/rules/cart';
import { formatCents, toCents } from '../../../core/rules/money';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { advanceDevice, readCart, type StoredLine, writeCart } from '../../modules/cart';
import { readProducts } from '../../modules/catalogue/product-lists';
import { withShopperLock } from '../shopper-lock';

async function productsOf(db: Db, mentions: { productId: string }[]): Promise<Map<string, Product>> {
  const ids = mentions.map(({ productId }) => productId);
  return new Map((await readProducts(db, ids)).map((product) => [product.id, product]));
}

function presentCart(lines: StoredLine[], products: Map<string, Product>): CartItem[] {
  return lines.flatMap(({ priceSnapshotCents, ...line }) => {
    const product = products.get(line.productId);
    return product ? { ...line, priceSnapshot: formatCents(priceSnapshotCents), product } : [];
  });
}

function withEdit(lines: StoredLine[], edit: CartEdit, products: Map<string, Product>): StoredLine[] {
  if (edit.type === 'clear') return applyCartEdit(lines, edit);
  const { productId, qty, priceSnapshot } = edit;
  const storeId = products.get(productId)?.storeId;
  if (!storeId) return lines;
  const line = { productId, storeId, qty, priceSnapshotCents: toCents(priceSnapshot) };
  return applyCartEdit(lines, { type: 'set', line });
}

/** The cart, with each product as it is now. */
export async function showCart(db: Db, userId: string): Promise<CartItem[]> {
  const lines = await readCart(db, userId);
  return presentCart(lines, await productsOf(db, lines));
}

/** Applies the edits that this device has not sent before, in the order in which it made them. */
export async function syncCart(ctx: Context, userId: string, deviceId: string, edits: CartEdit[]): Promise<CartItem[]> {
  if (edits.length === 0) return showCart(ctx.db, userId);
  return withShopperLock(ctx, userId, async (tx) => {
    const lastSeq = Math.max(...edits.map(({ seq }) => seq));
    const appliedSeq = await advanceDevice(tx, { userId, deviceId, lastSeq, syncedAt: ctx.clock.now() });
    const fresh = edits.filter(({ seq }) => seq > appliedSeq).sort((a, b) => a.seq - b.seq);
    const before = await readCart(tx, userId);
    const products = await productsOf(tx, [...before, ...fresh.filter((edit) => edit.type === 'set')]);
    const after = fresh.reduce((lines, edit) => withEdit(lines, edit, products), before);
    if (after !== before) await writeCart(tx, userId, after);
    return presentCart(after, products);
  });
}
