import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { hasPostgres, openTestDatabase } from '../support/database';

const { db, close } = await openTestDatabase();
afterAll(close);

test('queries sent together each get their own answer, though some fail', async () => {
  const divide = (by) =>
    db.execute(sql`select 12 / ${by}::int as share`).then(
      ({ rows }) => rows[0].share,
      ({ cause }) => cause.code,
    );
  expect(await Promise.all([1, 0, 2, 'x', 0, 3].map(divide))).toEqual([12, '22012', 6, '22P02', '22012', 4]);
  expect(await divide(4)).toBe(3);
});

test.skipIf(hasPostgres)('on the embedded database a read waits for the running transaction alone', async () => {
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
