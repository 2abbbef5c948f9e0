import { expect, it } from 'vitest';
import { sendInBatches } from '../../server/cli/import/batches';
import { OperatorError } from '../../server/config/operator-error';

it('stops sending at a failure, and says how much was saved', async () => {
  const saved = [];
  const items = Array.from({ length: 100 }, (_, index) => index);
  const error = await sendInBatches(items, { size: 10, atOnce: 2 }, async (batch) => {
    if (batch.includes(30)) throw new OperatorError('No answer.');
    saved.push(...batch);
  }).catch((error) => error);

  expect(saved).not.toContain(99);
  expect(error.message).toBe(`No answer.\n${saved.length} of 100 were saved. Run the command again to finish.`);
});
