import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import type { Sankalp, SankalpSession } from '@/lib/sankalp/schema';
import { owner } from './auth';
import { instant } from './columns';

// Devices make the ids, so every key starts with the user: another user's id names a different row.

export const sankalp = pgTable(
  'sankalp',
  {
    userId: owner(),
    id: uuid().notNull(),
    name: text().notNull(),
    textId: text().notNull(),
    unit: text().$type<Sankalp['unit']>().notNull(),
    cadence: text().$type<Sankalp['cadence']>().notNull(),
    weekday: integer(),
    tithi: integer(),
    paksha: text().$type<Sankalp['paksha']>(),
    goal: integer().notNull(),
    status: text().$type<Sankalp['status']>().notNull(),
    goals: jsonb().$type<Sankalp['goals']>().notNull(),
    pauses: jsonb().$type<Sankalp['pauses']>().notNull(),
    zoneChanges: jsonb().$type<Sankalp['zoneChanges']>().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

const underSankalp = () => ({ userId: uuid().notNull(), sankalpId: uuid().notNull() });

function sankalpKey(name: string, table: { userId: AnyPgColumn; sankalpId: AnyPgColumn }): ForeignKeyBuilder {
  return foreignKey({
    name: `${name}_sankalp_fk`,
    columns: [table.userId, table.sankalpId],
    foreignColumns: [sankalp.userId, sankalp.id],
  }).onDelete('cascade');
}

export const sankalpSession = pgTable(
  'sankalp_session',
  {
    ...underSankalp(),
    id: uuid().notNull(),
    slot: text().$type<SankalpSession['slot']>().notNull(),
    count: integer().notNull(),
    reminderTime: text().notNull(),
    remind: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sankalpId, table.id] }),
    sankalpKey('sankalp_session', table),
  ],
);

export const reminder = pgTable(
  'reminder',
  {
    ...underSankalp(),
    sessionId: uuid().notNull(),
    id: uuid().notNull().defaultRandom(),
    nextFireAt: instant(),
    deferredFromRahuKaal: boolean().notNull().default(false),
    pushTicketId: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sankalpId, table.sessionId] }),
    sankalpKey('reminder', table),
  ],
);

export const recitation = pgTable(
  'recitation',
  {
    ...underSankalp(),
    id: uuid().notNull(),
    /** No foreign key: it may name a session that an edit has removed. */
    sessionId: uuid(),
    periodKey: text().notNull(),
    completedAt: instant().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), sankalpKey('recitation', table)],
);

/** Tombstones: an id here is never counted again, however late its recitation arrives. */
export const undoneRecitation = pgTable(
  'undone_recitation',
  { userId: owner(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** The sum of `recitation.count` by session and period, changed in the same transaction as the rows. */
export const tally = pgTable(
  'tally',
  {
    ...underSankalp(),
    sessionId: uuid(),
    periodKey: text().notNull(),
    count: bigint({ mode: 'number' }).notNull(),
    /** Rises with each of the user's writes. A device's cursor is the highest that it has seen. */
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    unique('tally_key')
      .on(table.userId, table.sankalpId, table.sessionId, table.periodKey)
      .nullsNotDistinct(),
    index().on(table.userId, table.revision),
    sankalpKey('tally', table),
  ],
);

/** A cache of what the tallies give, rewritten when streaks are read. */
export const streak = pgTable(
  'streak',
  { ...underSankalp(), current: integer().notNull(), best: integer().notNull(), lastMetPeriod: text() },
  (table) => [primaryKey({ columns: [table.userId, table.sankalpId] }), sankalpKey('streak', table)],
);
