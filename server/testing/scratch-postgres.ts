import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Set by scripts/with-postgres.sh. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export interface ScratchPostgres {
  url: string;
  drop(): Promise<void>;
}

export async function runSql(url: string, statements: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statements).finally(() => client.end());
}

/** A new, empty database in the test cluster. */
export async function createScratchPostgres(): Promise<ScratchPostgres> {
  if (!TEST_DATABASE_URL)
    throw new Error('TEST_DATABASE_URL is not set; run this under scripts/with-postgres.sh');
  const name = `scratch_${randomBytes(6).toString('hex')}`;
  await runSql(TEST_DATABASE_URL, `CREATE DATABASE ${name}`);
  return {
    url: Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href,
    drop: () => runSql(TEST_DATABASE_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
