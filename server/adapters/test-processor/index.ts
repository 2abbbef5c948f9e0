import { randomUUID } from 'node:crypto';
import cardValidator from 'card-validator';
import { and, eq } from 'drizzle-orm';
import { testMovements, testTokens } from './schema';
import type { Db } from '../../db/types';
import type { CardProcessor, ChargeOutcome } from '../card-processor';
import { behaviourOf, type TestBehaviour } from './test-cards';

type Movement = typeof testMovements.$inferSelect;

export const CHALLENGE_PATH = '/demo/bank';
const FIRST_REPLY_IS_LOST: readonly string[] = ['timesOut', 'paysLate', 'declinesLate'] satisfies TestBehaviour[];
const DECLINES: readonly string[] = ['declines', 'declinesLate', 'refused'] satisfies TestBehaviour[];

function outcomeOf(charge: Movement | undefined): ChargeOutcome | null {
  if (!charge || charge.status === 'lost') return null;
  if (charge.status === 'challenged')
    return { status: 'needs_action', url: new URL(`${CHALLENGE_PATH}/${charge.key}`, charge.returnUrl!).href };
  return charge.status === 'succeeded' ? { status: 'succeeded', reference: charge.reference } : { status: 'declined' };
}

async function findMovement(db: Db, key: string): Promise<Movement | undefined> {
  const [movement] = await db.select().from(testMovements).where(eq(testMovements.key, key));
  return movement;
}

/** Counts a try of `key`, and lets `judge` decide it unless an earlier try was decided. */
async function attempt(
  tx: Db,
  first: Omit<typeof testMovements.$inferInsert, 'status' | 'tries'>,
  judge: (tries: number) => Movement['status'],
): Promise<Movement> {
  await tx
    .insert(testMovements)
    .values({ ...first, status: 'lost', tries: 0 })
    .onConflictDoNothing();
  const [known] = await tx.select().from(testMovements).where(eq(testMovements.key, first.key)).for('update');
  const tries = known!.tries + 1;
  const status = known!.status === 'lost' ? judge(tries) : known!.status;
  await tx.update(testMovements).set({ tries, status }).where(eq(testMovements.key, first.key));
  return { ...known!, tries, status };
}

/** Plays the shopper's answer at their bank. Only the first answer counts. Gives the address to return to. */
export async function answerTestChallenge(db: Db, key: string, approved: boolean): Promise<string | null | undefined> {
  await db
    .update(testMovements)
    .set({ status: approved ? 'succeeded' : 'declined' })
    .where(and(eq(testMovements.key, key), eq(testMovements.status, 'challenged')));
  return (await findMovement(db, key))?.returnUrl;
}

/** Moves no real money. It keeps its books in the database, and a "timeout" is an error thrown at once. */
export function createTestCardProcessor(db: Db): CardProcessor {
  return {
    async tokenise({ number }) {
      const behaviour = behaviourOf(number);
      if (behaviour === 'refused') return null;
      const tokenRef = `tok_${randomUUID()}`;
      await db.insert(testTokens).values({ tokenRef, behaviour });
      return { tokenRef, brand: cardValidator.number(number).card?.niceType ?? 'Card' };
    },

    async charge({ key, tokenRef, amountCents, returnUrl }) {
      const [token] = await db.select().from(testTokens).where(eq(testTokens.tokenRef, tokenRef));
      const behaviour = token?.behaviour ?? 'refused';
      const charge = await db.transaction((tx) =>
        attempt(
          tx,
          { key, kind: 'charge', reference: `ch_${randomUUID()}`, behaviour, amountCents, returnUrl },
          (tries) => {
            if (behaviour === 'timesOut' && tries === 1) return 'lost';
            if (behaviour === 'needsChallenge') return 'challenged';
            return DECLINES.includes(behaviour) ? 'declined' : 'succeeded';
          },
        ),
      );
      if (charge.tries === 1 && FIRST_REPLY_IS_LOST.includes(behaviour)) throw new Error('The test charge timed out');
      return outcomeOf(charge)!;
    },

    lookUp: async (key) => outcomeOf(await findMovement(db, key)),

    async refund({ key, reference, amountCents }) {
      const refund = await db.transaction(async (tx) => {
        const succeeded = and(eq(testMovements.reference, reference), eq(testMovements.status, 'succeeded'));
        const [charge] = await tx
          .select()
          .from(testMovements)
          .where(and(succeeded, eq(testMovements.kind, 'charge')))
          .for('update');
        if (!charge) throw new Error('No such test charge');
        const earlier = await tx
          .select()
          .from(testMovements)
          .where(and(succeeded, eq(testMovements.kind, 'refund')));
        const leftCents = earlier.reduce((left, each) => left - each.amountCents, charge.amountCents);
        const { behaviour } = charge;
        return attempt(tx, { key, kind: 'refund', reference, behaviour, amountCents }, (tries) => {
          const fails = behaviour === 'refundNeverArrives' || (behaviour === 'refundFailsOnce' && tries === 1);
          return fails || amountCents > leftCents ? 'lost' : 'succeeded';
        });
      });
      if (refund.status !== 'succeeded') throw new Error('The test refund failed');
    },

    async forget(tokenRef) {
      await db.delete(testTokens).where(eq(testTokens.tokenRef, tokenRef));
    },
  };
}
