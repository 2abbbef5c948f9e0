import type { CartEdit, CartItem, EditedCart } from '../../../core/contract/cart';
import type { Product } from '../../../core/contract/catalogue';
import { applyCartEdit, obstacleTo } from '../../../core/rules/cart';
import { formatCents, toCents } from '../../../core/rules/money';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { advanceDevice, lastSeqOf, readCart, type StoredCartLine, writeCart } from '../../modules/cart';
import { readProducts } from '../../modules/catalogue/product-lists';
import { withShopperLock } from '../shopper-lock';

async function productsOf(db: Db, mentions: { productId: string }[]): Promise<Map<string, Product>> {
  const ids = mentions.map(({ productId }) => productId);
  return new Map((await readProducts(db, ids)).map((product) => [product.id, product]));
}

function presentCart(lines: StoredCartLine[], products: Map<string, Product>): CartItem[] {
  return lines.flatMap(({ priceSnapshotCents, ...line }) => {
    const product = products.get(line.productId);
    return product ? { ...line, priceSnapshot: formatCents(priceSnapshotCents), product } : [];
  });
}

function applyEdits(
  before: StoredCartLine[],
  edits: CartEdit[],
  products: Map<string, Product>,
): { lines: StoredCartLine[]; skipped: EditedCart['skipped'] } {
  const skipped: EditedCart['skipped'] = [];
  let lines = before;
  for (const edit of edits) {
    if (edit.type === 'clear') {
      lines = [];
      continue;
    }
    const { seq, type, productId, qty, priceSnapshot } = edit;
    const product = products.get(productId);
    const line = product && { productId, storeId: product.storeId, qty, priceSnapshotCents: toCents(priceSnapshot) };
    const reason = line ? obstacleTo(line, lines) : 'unknown_product';
    if (reason) skipped.push({ seq, reason });
    else if (line) lines = applyCartEdit(lines, { type, line });
  }
  return { lines, skipped };
}

/** The cart, with each product as it is now. */
export async function showCart(db: Db, userId: string): Promise<CartItem[]> {
  const lines = await readCart(db, userId);
  return presentCart(lines, await productsOf(db, lines));
}

/** Applies the edits that this device has not sent before, in the order in which it made them. */
export async function syncCart(ctx: Context, userId: string, deviceId: string, edits: CartEdit[]): Promise<EditedCart> {
  if (edits.length === 0) return { items: await showCart(ctx.db, userId), skipped: [] };
  return withShopperLock(ctx, userId, async (tx) => {
    const appliedSeq = await lastSeqOf(tx, userId, deviceId);
    const fresh = edits
      .filter(({ seq }) => seq > appliedSeq)
      .sort((a, b) => a.seq - b.seq)
      .filter(({ seq }, index, sorted) => seq !== sorted[index - 1]?.seq);
    const before = await readCart(tx, userId);
    const products = await productsOf(tx, [...before, ...fresh.filter((edit) => edit.type !== 'clear')]);
    const { lines, skipped } = applyEdits(before, fresh, products);
    if (lines !== before) await writeCart(tx, userId, lines);
    // Skipped edits at the end are not counted as seen, so a device that lost this reply is told of them again.
    const lastSeq = fresh.findLast((edit) => !skipped.some(({ seq }) => seq === edit.seq))?.seq;
    if (lastSeq) await advanceDevice(tx, { userId, deviceId, lastSeq, syncedAt: ctx.clock.now() });
    return { items: presentCart(lines, products), skipped };
  });
}
