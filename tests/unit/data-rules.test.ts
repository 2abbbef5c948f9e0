import { readdirSync } from 'node:fs';
import { getTableColumns, getTableName, isTable } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/pg-core';
import { expect, test } from 'vitest';
import { DATA_RULES } from '../../server/flows/privacy/data-rules';

const schemaFiles = readdirSync('server', { recursive: true }).filter((file) => /\bschema\.ts$/.test(file));
const schemas = await Promise.all(schemaFiles.map((file) => import(/* @vite-ignore */ `../../server/${file}`)));
const tables = schemas.flatMap(Object.values).filter(isTable);
const ruleOf = (table) => DATA_RULES.find((rule) => rule.table === table);

test.each(tables.map((table) => [getTableName(table), table]))('%s says what is personal in it', (_, table) => {
  const rule = ruleOf(table);
  expect(rule, 'Name the table in `dataRules` below it, and its file in flows/privacy/data-rules.ts').toBeDefined();
  const { personal = [], secret = [], kept = [], other = [], blank = {} } = rule;
  const columns = getTableColumns(table);
  expect([...personal, ...secret, ...kept, ...other].sort(), 'Name each column once').toEqual(
    Object.keys(columns).sort(),
  );

  if (!rule.aboutShoppers) {
    const referred = getTableConfig(table).foreignKeys.map((key) => key.reference().foreignTable);
    expect(referred.filter((target) => ruleOf(target)?.aboutShoppers).map(getTableName)).toEqual([]);
    expect(other.filter((name) => /^(user|shopper|order)Id$/.test(name))).toEqual([]);
    return;
  }
  expect(rule.rowsOf ?? rule.partOf ?? columns.userId, "Say how to find a shopper's rows").toBeDefined();
  if (personal.length + kept.length > 0) expect(rule.exportAs, 'Give it a name in the export').toBeDefined();
  const canBeCleared = (name) => !rule.kept || !columns[name].notNull || columns[name].hasDefault || name in blank;
  expect(
    [...personal, ...secret].filter((name) => !canBeCleared(name)),
    'Give these a `blank`',
  ).toEqual([]);
});

test('no two tables share a name in the export', () => {
  const names = DATA_RULES.filter(({ exportAs, partOf }) => exportAs && !partOf).map(({ exportAs }) => exportAs);
  expect(names).toEqual([...new Set(names)]);
});
