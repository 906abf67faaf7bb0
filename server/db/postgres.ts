import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { describeFailure, type Log } from '../log';
import { causeCode, DRIZZLE_OPTIONS, MIGRATION_LOCK, type Database } from './database';

const CONNECT_TIMEOUT_MS = 5000;
/** A process that hangs inside a transaction must not hold its user's lock for good. */
const IDLE_TRANSACTION_MS = 30_000;

/** Drizzle puts the query in place of the database's words, and a host with two addresses fails with none. */
function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonOf(error.cause) : error.message || (causeCode(error) ?? error.name);
}

export async function openPostgres(url: string, migrationsFolder: string, log: Log): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
  });
  // A dropped connection emits an error, in use or idle, that would otherwise end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => log({ event: 'connection_lost', ...describeFailure(error) }));

  try {
    const client = await pool.connect();
    try {
      await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
      await migrate(drizzle(client), { migrationsFolder });
    } finally {
      // Closing the connection frees the lock.
      client.release(true);
    }
  } catch (error) {
    await pool.end();
    throw new Error(`cannot use the database at DATABASE_URL: ${reasonOf(error)}`, { cause: error });
  }
  return { db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}
