import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** Either driver, or a transaction on it. The embedded one has one session: in a transaction, use only `tx`. */
export type Db = PgDatabase<PgQueryResultHKT>;

/** An open database with every migration applied. */
export interface Database {
  db: Db;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Keys of PostgreSQL advisory locks, under which processes that start together take turns. */
export const MIGRATION_LOCK = 108_001;
export const SEEDING_LOCK = 108_002;

export async function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

/** The SQLSTATE or system code of a failure, from under Drizzle's wrapping. */
export function causeCode(error: unknown): string | null {
  if (!(error instanceof Error)) return null;
  return causeCode(error.cause) ?? ('code' in error && typeof error.code === 'string' ? error.code : null);
}
