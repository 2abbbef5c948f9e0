import { expect, test } from 'vitest';
import { safeJson, safeLines, table } from '../../server/cli/terminal';

const HOSTILE = 'Ann\u001b[2J\u009b\u202e\r\nLee';

test("a shopper's text cannot steer the terminal, or break a table's rows", () => {
  expect(safeLines(HOSTILE)).toBe('Ann\ufffd[2J\ufffd\ufffd\nLee');
  expect(table([{ name: HOSTILE, orders: 2 }]).split('\n')).toEqual([
    'name            orders',
    'Ann\ufffd[2J\ufffd\ufffd  Lee  2',
  ]);
});

test('JSON escapes the same characters and loses none', () => {
  expect(safeJson(HOSTILE)).toMatch(/^[ -~]+$/);
  expect(JSON.parse(safeJson({ name: HOSTILE }))).toEqual({ name: HOSTILE });
});
