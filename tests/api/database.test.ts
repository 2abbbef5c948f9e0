import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { batchedRead } from '../../server/db/batched-read';
import { openTestDatabase } from '../support/database';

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

test('waiting reads share a statement, but none joins one that has begun or failed', async () => {
  const batches = [];
  let late;
  const double = batchedRead(async (_, numbers: number[]) => {
    if (batches.push([...numbers]) === 1) late = double(db, 3);
    if (numbers.includes(0)) throw new Error('failed');
    return numbers.map((number) => number * 2);
  });
  expect(await Promise.all([double(db, 1), double(db, 2)])).toEqual([2, 4]);
  expect(await late).toBe(6);
  await expect(double(db, 0)).rejects.toThrow('failed');
  expect(await db.transaction((tx) => double(tx, 4))).toBe(8);
  expect(await double(db, 5)).toBe(10);
  expect(batches).toEqual([[1, 2], [3], [0], [4], [5]]);
});
