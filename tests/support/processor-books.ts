import { and, eq } from 'drizzle-orm';
import { testMovements, testTokens } from '../../server/adapters/test-processor/schema';

/** The money that the test processor really moved for one charge, as "charge 400" and "refund 400". */
export async function movementsOf(server, reference) {
  const moved = and(eq(testMovements.reference, reference), eq(testMovements.status, 'succeeded'));
  const rows = await server.db.select().from(testMovements).where(moved).orderBy(testMovements.kind);
  return rows.map(({ kind, amountCents }) => `${kind} ${amountCents}`);
}

export async function processorKnows(server, card) {
  return (await server.db.$count(testTokens, eq(testTokens.tokenRef, card.tokenRef))) > 0;
}

/** Keeps the next charge from reaching the processor until `release`. */
export function holdNextCharge({ ctx: { cardProcessor } }) {
  const { charge } = cardProcessor;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const held = new Promise((resolve) => {
    cardProcessor.charge = (request) => {
      cardProcessor.charge = charge;
      resolve(request);
      return released.then(() => charge(request));
    };
  });
  return { held, release };
}
