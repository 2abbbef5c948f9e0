import { readStatementFile } from '../../server/formats/bank-statements';
import { ok } from './shop';

export const readStatement = (text, options = {}) =>
  readStatementFile({ name: 'statement', bytes: Buffer.from(text) }, options);
export const referenceOf = async (shopper) => (await ok(shopper.call('GET /wallet/funding'))).reference;
export const importStatement = async (server, text, confirmed = false) =>
  server.staff('POST /staff/bank-statements', { body: { ...(await readStatement(text)), confirmed } });
export const creditAtTill = (server, reference, amount, key = undefined) =>
  server.staff('POST /staff/wallet-credits', { key, body: { reference, amount } });
export const waitingEntries = async (server) =>
  (await ok(server.staff('GET /staff/bank-entries?state=waiting&limit=100'))).items;

/** Answers the test bank's 3-D Secure page, without going on to the address that it sends the browser to. */
export const answerBank = (server, { url }, outcome) =>
  server.app.inject({
    method: 'POST',
    url: new URL(url).pathname,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: `outcome=${outcome}`,
  });
