import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { DeviceToken, Profile } from '@/lib/contract';
import { authSession, owner } from './auth';
import { instant, moment } from './columns';

export const userProfile = pgTable('user_profile', {
  userId: owner().primaryKey(),
  uiLanguage: text().$type<Profile['uiLanguage']>().notNull(),
  contentLanguage: text().notNull(),
  monthSystem: text().$type<Profile['monthSystem']>(),
  ekadashiTradition: text().$type<Profile['ekadashiTradition']>().notNull(),
  cityId: text().notNull(),
  cityName: jsonb().$type<Profile['city']['name']>().notNull(),
  region: jsonb().$type<Profile['city']['region']>(),
  country: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  tzName: text().notNull(),
  createdAt: instant()
    .notNull()
    .default(sql`now()`),
  updatedAt: instant().notNull(),
});

export const readingPosition = pgTable(
  'reading_position',
  {
    userId: owner(),
    textId: text().notNull(),
    chapter: integer().notNull(),
    lineIndex: integer().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.textId] })],
);

export const festivalReminder = pgTable(
  'festival_reminder',
  {
    userId: owner(),
    festivalId: text().notNull(),
    enabled: boolean().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.festivalId] })],
);

export const deviceToken = pgTable(
  'device_token',
  {
    userId: owner(),
    token: text().notNull(),
    platform: text().$type<DeviceToken['platform']>().notNull(),
    /** Signing out removes the row. */
    authSessionId: uuid()
      .notNull()
      .references(() => authSession.id, { onDelete: 'cascade' }),
    registeredAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.token] }), index().on(table.authSessionId)],
);
