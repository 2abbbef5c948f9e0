import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { OperatorError } from '../config/operator-error';
import type { CardProcessor } from './card-processor';

const METHODS = ['tokenise', 'charge', 'lookUp', 'refund', 'forget'] satisfies (keyof CardProcessor)[];

const token = z.object({ tokenRef: z.string().min(1), brand: z.string().min(1) });
const outcome = z.discriminatedUnion('status', [
  z.object({ status: z.literal('succeeded'), reference: z.string().min(1) }),
  z.object({ status: z.literal('declined') }),
  z.object({ status: z.literal('needs_action'), url: z.url({ protocol: /^https?$/ }) }),
]);

/** An answer such as "pending" must not be booked: as an error, it is asked for again. */
function checked<Answer>(method: string, shape: z.ZodType<Answer>, answer: unknown): Answer {
  const { data, error } = shape.safeParse(answer);
  if (error) throw new Error(`The answer of ${method} does not fit CardProcessor: ${z.prettifyError(error)}`);
  return data;
}

/** The operator's own processor: the default export of the module in this file. */
export async function loadCardProcessor(file: string): Promise<CardProcessor> {
  const { default: processor } = await import(pathToFileURL(resolve(file)).href).catch((error: Error) => {
    throw new OperatorError(`CARD_PROCESSOR must be the path of a JavaScript module that loads. ${error.message}`);
  });
  const missing = METHODS.filter((method) => typeof processor?.[method] !== 'function');
  if (missing.length > 0) throw new OperatorError(`CARD_PROCESSOR's default export lacks ${missing.join(', ')}.`);
  // Async, so that a method which throws at once is "unknown" like any other failure.
  return {
    tokenise: async (card) => checked('tokenise', token.nullable(), await processor.tokenise(card)),
    charge: async (charge) => checked('charge', outcome, await processor.charge(charge)),
    lookUp: async (key) => checked('lookUp', outcome.nullable(), await processor.lookUp(key)),
    refund: async (refund) => processor.refund(refund),
    forget: async (tokenRef) => processor.forget(tokenRef),
  };
}
