// Each schema file ends with `dataRules`, which say what every column means for a shopper's privacy. The export and the
// erasure both run on these rules, and a test fails for a column that no rule names.
import { eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { valuesAsJson } from './bulk';
import type { Db } from './types';

export interface Person {
  id: string;
  email: string;
  /** The server's keyed hash, for tables that hold only a hash of the id or the e-mail address. */
  hash: (use: string, text: string) => string;
}

interface Columns<Name> {
  /** Exported, and gone after deletion. */
  personal?: Name[];
  /** Never exported, and gone after deletion. */
  secret?: Name[];
  /** Exported, and kept for accounting. The rows then stay, with their personal and secret columns set to the default. */
  kept?: Name[];
  /** Says nothing about the shopper, so it is not exported. */
  other?: Name[];
}

interface Ownership<Name, Row> {
  /** The rows' name in the export. Only a table with nothing to export has none. */
  exportAs?: string;
  /** Finds a shopper's rows. By default, the `userId` column does. */
  rowsOf?: (person: Person) => SQL | undefined;
  /** For rows that belong to a row of another table, as events do to an order. They are found and exported through it. */
  partOf?: { table: PgTable; by: Name };
  /** What replaces a personal column that has no default and may not be null. */
  blank?: Partial<Row>;
}

type Row = Record<string, unknown>;
type NameIn<Table extends PgTable> = keyof Table['$inferSelect'] & string;
export type DataRule = { table: PgTable; aboutShoppers: boolean } & Columns<string> & Ownership<string, Row>;

export function shopperData<Table extends PgTable>(
  table: Table,
  rule: Columns<NameIn<Table>> & Ownership<NameIn<Table>, Table['$inferSelect']>,
): DataRule {
  return { ...rule, table, aboutShoppers: true };
}

export function noShopperData<Table extends PgTable>(table: Table, columns: NameIn<Table>[]): DataRule {
  return { table, aboutShoppers: false, other: columns };
}

function columnOf(table: PgTable, name: string): PgColumn {
  const column = getTableColumns(table)[name];
  if (!column) throw new Error(`A data rule needs the column "${name}", or a \`rowsOf\``);
  return column;
}

function isTheirs(db: Db, rules: DataRule[], { table, rowsOf, partOf }: DataRule, person: Person): SQL | undefined {
  if (rowsOf) return rowsOf(person);
  if (!partOf) return eq(columnOf(table, 'userId'), person.id);
  const whole = rules.find((rule) => rule.table === partOf.table)!;
  const wholes = db
    .select({ id: columnOf(whole.table, 'id') })
    .from(whole.table)
    .where(isTheirs(db, rules, whole, person));
  return inArray(columnOf(table, partOf.by), wholes);
}

const SORT_COLUMNS = ['position', 'number', 'createdAt', 'at'];

/** How the export names a column and shows its values. */
export type PresentColumn = (name: string) => { name: string; show?: (value: unknown) => unknown };

/** Every row about a person, by its table's name in the export. */
export async function readPersonalData(
  db: Db,
  rules: DataRule[],
  person: Person,
  present: PresentColumn,
): Promise<Record<string, Row[]>> {
  async function read(rule: DataRule): Promise<{ id: unknown; wholeId: unknown; shown: Row }[]> {
    const { table, kept = [], personal = [], partOf } = rule;
    const columns = getTableColumns(table);
    const names = [...kept, ...personal];
    const wanted = [columns.id, partOf && columns[partOf.by], ...names.map((name) => columnOf(table, name))];
    const stored = await db
      .select({ values: valuesAsJson<unknown[]>(wanted.map((column) => column ?? sql`null`)) })
      .from(table)
      .where(isTheirs(db, rules, rule, person))
      .orderBy(...SORT_COLUMNS.flatMap((name) => columns[name] ?? []));
    const fields = names.map(present);
    const rows = stored.map(({ values: [id, wholeId, ...values] }) => {
      const shown: Row = {};
      fields.forEach(({ name, show }, index) => (shown[name] = show ? show(values[index]) : values[index]));
      return { id, wholeId, shown };
    });
    for (const part of rules) {
      if (!part.exportAs || part.partOf?.table !== table) continue;
      const lists = new Map<unknown, Row[]>(rows.map(({ id }) => [id, []]));
      for (const { wholeId, shown } of await read(part)) lists.get(wholeId)?.push(shown);
      for (const { id, shown } of rows) shown[part.exportAs] = lists.get(id);
    }
    return rows;
  }

  const lists: Record<string, Row[]> = {};
  for (const rule of rules) {
    if (rule.exportAs && !rule.partOf) lists[rule.exportAs] = (await read(rule)).map(({ shown }) => shown);
  }
  return lists;
}

export async function erasePersonalData(tx: Db, rules: DataRule[], person: Person): Promise<void> {
  async function erase(rule: DataRule): Promise<void> {
    const { table, kept, personal = [], secret = [], blank } = rule;
    // Parts are found through their whole, so they go first.
    for (const part of rules) if (part.partOf?.table === table) await erase(part);
    const theirs = isTheirs(tx, rules, rule, person);
    const cleared = [...personal, ...secret].map((name) => [name, blank?.[name] ?? sql`default`]);
    if (!kept) await tx.delete(table).where(theirs);
    else if (cleared.length > 0) await tx.update(table).set(Object.fromEntries(cleared)).where(theirs);
  }

  for (const rule of rules) if (rule.aboutShoppers && !rule.partOf) await erase(rule);
}
