import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { OperatorError } from '../operator-error';
import type { CardProcessor } from './card-processor';

const METHODS = ['tokenise', 'charge', 'lookUp', 'refund', 'forget'] satisfies (keyof CardProcessor)[];

/** The operator's own processor: the default export of the module in this file. */
export async function loadCardProcessor(file: string): Promise<CardProcessor> {
  const { default: processor } = await import(pathToFileURL(resolve(file)).href).catch((error: Error) => {
    throw new OperatorError(`CARD_PROCESSOR must be the path of a JavaScript module that loads. ${error.message}`);
  });
  const missing = METHODS.filter((method) => typeof processor?.[method] !== 'function');
  if (missing.length > 0) throw new OperatorError(`CARD_PROCESSOR's default export lacks ${missing.join(', ')}.`);
  return processor;
}
