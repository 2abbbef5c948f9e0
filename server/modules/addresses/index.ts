// Changes run under the shopper's lock, which keeps exactly one address the default.
import { and, asc, desc, eq, getTableColumns } from 'drizzle-orm';
import type { Address, AddressInput } from '../../../core/contract/addresses';
import { ADDRESSES_MAX } from '../../../core/rules/limits';
import { addresses } from './schema';
import type { Db } from '../../db/types';
import { found, Refusal } from '../../refusal';

const { createdAt, ...shown } = getTableColumns(addresses);

function theirs(userId: string, id: string): ReturnType<typeof and> {
  return and(eq(addresses.userId, userId), eq(addresses.id, id));
}

export function listAddresses(db: Db, userId: string): Promise<Address[]> {
  return db
    .select(shown)
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(desc(addresses.isDefault), asc(createdAt));
}

async function makeDefault(tx: Db, userId: string, id: string): Promise<void> {
  await tx
    .update(addresses)
    .set({ isDefault: eq(addresses.id, id) })
    .where(eq(addresses.userId, userId));
}

export async function addAddress(tx: Db, userId: string, input: AddressInput, now: Date): Promise<Address> {
  const held = await tx.$count(addresses, eq(addresses.userId, userId));
  if (held >= ADDRESSES_MAX)
    throw new Refusal('limit_reached', `At most ${ADDRESSES_MAX} addresses`, { max: ADDRESSES_MAX });
  const isDefault = held === 0 || input.isDefault === true;
  const [address] = await tx
    .insert(addresses)
    .values({ ...input, userId, isDefault, createdAt: now })
    .returning(shown);
  if (isDefault && held > 0) await makeDefault(tx, userId, address!.id);
  return address!;
}

/** The default cannot be turned off. It moves when another address is made the default. */
export async function changeAddress(
  tx: Db,
  userId: string,
  id: string,
  { isDefault, ...changes }: Partial<AddressInput>,
): Promise<Address> {
  const [changed] = await tx
    .update(addresses)
    .set({ ...changes, userId })
    .where(theirs(userId, id))
    .returning(shown);
  const address = found(changed, 'address');
  if (!isDefault) return address;
  await makeDefault(tx, userId, id);
  return { ...address, isDefault };
}

export async function removeAddress(tx: Db, userId: string, id: string): Promise<void> {
  const [removed] = await tx.delete(addresses).where(theirs(userId, id)).returning(shown);
  if (!found(removed, 'address').isDefault) return;
  const [oldest] = await listAddresses(tx, userId);
  if (oldest) await makeDefault(tx, userId, oldest.id);
}
