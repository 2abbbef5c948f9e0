import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { openEmbeddedTestDatabase } from '../support/database';

test('on the embedded database a read waits for the running transaction alone', async () => {
  const { db, close } = await openEmbeddedTestDatabase();
  onTestFinished(close);
  const ended = [];
  let read;
  const transact = (name) =>
    db.transaction(async (tx) => {
      read ??= db.execute(sql`select 1`).then(() => ended.push('read'));
      await tx.execute(sql`select 1`);
      ended.push(name);
    });
  await Promise.all(['first', 'second', 'third'].map(transact));
  expect(ended).toEqual(['first', 'read', 'second', 'third']);
});
