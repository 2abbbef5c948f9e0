import { bigint, customType, integer, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();
export const cents = () => bigint({ mode: 'number' });
/** Always written from the injected clock, never the database's, so that tests and the demo can move time. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

/** Makes a table a queue for `claimDue`. A row with no `dueAt` needs no more work. */
export const dueColumns = () => ({ dueAt: moment(), tries: integer().notNull().default(0) });

/** Compared byte by byte, so that order and prefix searches are the same whatever the database's locale. */
export const keyText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
