import { TEST_CARDS } from '../../server/adapters/test-processor/test-cards';
import { TEST_DEPLOYMENT } from '../support/server';
import { createShop } from '../support/shop';

const FAULT_RATE = 0.1;

/** A linear congruential generator: the same seed makes the same choices. */
export function createRandom(seed) {
  let state = seed >>> 0;
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const between = (low, high) => low + Math.floor(next() * (high - low + 1));
  return { between, chance: (rate) => next() < rate, pick: (items) => items[between(0, items.length - 1)] };
}

/** Loses some calls on their way to the processor, and some replies on their way back. Gives a function that stops it. */
export function injectFaults(processor, random) {
  const healthy = { ...processor };
  for (const method of ['charge', 'lookUp', 'refund', 'forget']) {
    processor[method] = async (request) => {
      if (random.chance(FAULT_RATE)) throw new Error('The call was lost');
      const reply = await healthy[method](request);
      if (random.chance(FAULT_RATE)) throw new Error('The reply was lost');
      return reply;
    };
  }
  return () => Object.assign(processor, healthy);
}

/** Who and what is in play, and what the server has acknowledged. */
export function createWorld(server) {
  const world = {
    shoppers: [],
    stores: [],
    /** By product id. */
    openingStock: new Map(),
    /** By idempotency key: every order id given for it, and the cents of a top-up that was said to be credited. */
    ordersByKey: new Map(),
    creditedByKey: new Map(),
    /** By order id: how many refunds were acknowledged, and the closings that kept the money or lost the goods. */
    refundsByOrder: new Map(),
    notRefunded: new Set(),
    notRestocked: new Set(),
    /** Transfers to the shop's account, acknowledged till credits, and 3-D Secure links that nobody has opened. */
    transfers: [],
    tillCredits: [],
    challenges: [],
    server,
    serverErrors: [],
    /** How often each route gave each outcome. */
    seen: {},
  };
  async function call(route, options) {
    const reply = await server.call(route, options);
    const name = `${route.replace(/[\da-f-]{32,36}/, ':id').replace(/\?.*/, '')} ${reply.body?.error?.code ?? reply.status}`;
    world.seen[name] = (world.seen[name] ?? 0) + 1;
    if (reply.status >= 500) world.serverErrors.push(name);
    if (reply.body?.paymentAction && !route.includes('/staff/orders')) world.challenges.push(reply.body.paymentAction);
    return reply;
  }
  return Object.assign(world, { shop: createShop(call, TEST_DEPLOYMENT.staffKey) });
}

export const CARD_NUMBERS = [
  ...Array(4).fill(TEST_CARDS.pays),
  ...Array(3).fill(TEST_CARDS.needsChallenge),
  ...Object.values(TEST_CARDS),
].map(({ number }) => number);
