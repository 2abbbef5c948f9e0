import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);

export async function runSql(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** A database of its own on the PostgreSQL server at TEST_DATABASE_URL: an empty one, or a copy of `template`. */
export async function createPostgresDatabase(template = 'template1') {
  const adminUrl = process.env.TEST_DATABASE_URL!;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(adminUrl, `create database ${name} template ${template}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { name, url: url.href, drop: () => runSql(adminUrl, `drop database ${name} with (force)`) };
}
