import { expect, test } from 'vitest';
import { readSettings } from '../../server/config/settings';

const GOOD = {
  SECRET: '9f2c41d07be5a8361c0fd94e72ab5c38',
  STAFF_KEY: '5be01a7cd3f9246880c7e1b4a95d32f6',
  SMTP_URL: 'smtps://user:hunter2@mail.example',
  PUBLIC_URL: 'https://shop.example/',
  OPERATOR_NAME: 'Corner Grocers',
};
const read = (changes = {}) => readSettings('production', { ...GOOD, ...changes });

test('production is safe with nothing but the required settings', () => {
  expect(read({ PORT: '', CURRENCY: ' gbp ' })).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    publicUrl: 'https://shop.example',
    currency: 'GBP',
    retentionYears: 10,
    ipRateLimit: 600,
    trustProxy: undefined,
    cardProcessor: undefined,
  });
});

test.for([
  ['SECRET', 'hunter2'],
  ['SECRET', 'a'.repeat(64)],
  ['STAFF_KEY', GOOD.SECRET],
  ['SMTP_URL', 'https://user:hunter2@mail.example'],
  ['PUBLIC_URL', 'http://shop.example'],
  ['PUBLIC_URL', 'https://shop.example/store'],
  ['PUBLIC_URL', 'shop.example'],
  ['OPERATOR_NAME', '  '],
  ['IP_RATE_LIMIT', 'off'],
  ['PORT', '80a'],
  ['CURRENCY', 'JPY'],
  ['CURRENCY', 'euro'],
  ['DATABASE_URL', 'mysql://user:hunter2@host/shop'],
  ['TRUST_PROXY', 'nginx'],
  ['RETENTION_YEARS', '-1'],
])('%s=%s is refused by name, without showing its value', ([name, value]) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^[^\n]*\n  ${name} (?!.*hunter2).*$`));
});

test('TRUST_PROXY counts proxies or names them, and "true" never trusts a whole chain', () => {
  const trusted = ['true', 'false', '2', '10.0.0.0/8, ::1'].map((TRUST_PROXY) => read({ TRUST_PROXY }).trustProxy);
  expect(trusted).toEqual([1, 0, 2, ['10.0.0.0/8', '::1']]);
});
