import { expect, test } from 'vitest';
import { likelyEmail } from '../../src/domains/identity/likely-email';
import { codeAfterEdit } from '../../src/domains/identity/typed-code';

test.each([
  ['', '047 593\n', '047593'],
  ['', '١٢٣٤٥٦', '123456'],
  ['', '०४७-५९३', '047593'],
  ['12', '12047593', '047593'],
  ['04', '047593', '047593'],
  ['', 'Your code is 047593. It works for 10 minutes.', '047593'],
  ['047593', '0475931', '047593'],
  ['047', '047x', '047'],
  ['047', '04', '04'],
])('code boxes holding "%s" and edited to %j show %s', (before, text, shown) => {
  expect(codeAfterEdit(before, text)).toBe(shown);
});

test.each([
  ['gmial.com', 'gmail.com'],
  ['gmail.con', 'gmail.com'],
  ['hotmial.com', 'hotmail.com'],
  ['hotmail.co', 'hotmail.com'],
  ['outlok.com', 'outlook.com'],
])('%s is taken for a typo of %s', (typed, meant) => {
  expect(likelyEmail(` Ann.B+shop@${typed}`)).toBe(`ann.b+shop@${meant}`);
});

test.each(['gmail.com', 'hotmail.it', 'yahoo.co.in', 'gmx.net', 'libero.it', 'sapo.pt', 'abc.com', 'example.test'])(
  '%s is left alone',
  (domain) => expect(likelyEmail(`ann@${domain}`)).toBeUndefined(),
);
