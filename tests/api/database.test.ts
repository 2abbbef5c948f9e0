import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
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
