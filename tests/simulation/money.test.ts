import { expect, test } from 'vitest';
import { dumpDatabase } from '../support/dump';
import { brokenRules } from '../support/money';
import { useServer } from '../support/server';
import { decideDoubtfulEntries } from './bank-operations';
import { findViolations } from './checker';
import { openStore, playOne, signUp } from './operations';
import { createRandom, createWorld, injectFaults } from './world';

const OPERATIONS = Number(process.env.SIMULATION_OPERATIONS ?? 1200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const PLAYERS = 8;

const server = useServer({ logLevel: 'error' });

// The seed fixes the dice. The order in which parallel requests land is the machine's, and any order must be right.
test(
  `${OPERATIONS} random operations with seed ${SEED} keep the books right`,
  { timeout: 120_000 + OPERATIONS * 100 },
  async () => {
    const world = createWorld(server);
    const random = createRandom(SEED);
    for (const setUp of [openStore, signUp, signUp, signUp, signUp]) await setUp({ world, random });

    const stopFaults = injectFaults(server.ctx.cardProcessor, random);
    let left = OPERATIONS;
    const play = async (dice) => {
      while ((left -= 1) >= 0) await playOne(world, dice);
    };
    await Promise.all(Array.from({ length: PLAYERS }, () => play(createRandom(random.between(0, 2 ** 31)))));

    stopFaults();
    await decideDoubtfulEntries(world);
    for (let hour = 0; hour < 4; hour += 1) await server.advanceClock(3601);
    if (process.env.SIMULATION_OPERATIONS)
      console.info(
        Object.entries(world.seen)
          .sort()
          .map((row) => row.join(': '))
          .join('\n'),
      );

    expect.soft(findViolations(await dumpDatabase(server.db), world).slice(0, 20)).toEqual([]);
    expect.soft([...new Set(world.serverErrors), ...server.logLines.slice(0, 3)]).toEqual([]);
    expect.soft(await brokenRules(server)).toEqual([]);
    for (const reached of [
      'POST /orders 201',
      'POST /staff/orders/:id/pick 200',
      'POST /staff/orders/:id/refunds 201',
      'POST /staff/orders/:id/close 200',
      'POST /orders/:id/cancel 200',
      'POST /wallet/topup 202',
      'POST /staff/bank-statements 200',
      'POST /staff/wallet-credits/:id/undo 200',
      'POST /payment-requests/:id/pay 200',
    ]) {
      expect(world.seen[reached], reached).toBeGreaterThan(0);
    }
  },
);
