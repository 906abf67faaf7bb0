import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Profile, Recitation, RecitationBatch, Tally } from '@/lib/contract';
import type { Sankalp } from '@/lib/sankalp';
import { rowsOf, type Db } from '../db/database';
import type { Client } from './client';

export function aProfile(fields: Partial<Profile> = {}): Profile {
  return {
    uiLanguage: 'en',
    contentLanguage: 'ta',
    monthSystem: null,
    ekadashiTradition: 'smarta',
    city: {
      id: 'new-delhi',
      name: { en: 'New Delhi', hi: 'नई दिल्ली' },
      region: { en: 'Delhi' },
      country: 'IN',
      lat: 28.6139,
      lon: 77.209,
      tz: 'Asia/Kolkata',
    },
    updatedAt: '2025-03-01T02:30:00.000Z',
    ...fields,
  };
}

export function aRecitation(sankalp: Sankalp, fields: Partial<Recitation> = {}): Recitation {
  return {
    id: randomUUID(),
    sankalpId: sankalp.id,
    sessionId: sankalp.sessions[0]?.id ?? null,
    periodKey: '2025-03-14',
    completedAt: '2025-03-14T01:30:00.000Z',
    count: 1,
    ...fields,
  };
}

export function manyRecitations(
  sankalp: Sankalp,
  length: number,
  fields: Partial<Recitation> = {},
): Recitation[] {
  return Array.from({ length }, () => aRecitation(sankalp, fields));
}

export function aBatch(recitations: Recitation[] = [], undone: string[] = [], cursor = 0): RecitationBatch {
  return { cursor, recitations, undone };
}

export const totalOf = (tallies: Tally[]): number => tallies.reduce((sum, { count }) => sum + count, 0);

/** Gives a user a row in every table that holds users' rows. */
export async function fillAccount(
  client: Client,
  sankalp: Sankalp,
  recitations: Recitation[],
): Promise<void> {
  const { updatedAt } = sankalp;
  await client.call('putProfile', aProfile());
  await client.call('putSankalp', sankalp);
  await client.call('postRecitations', aBatch(recitations, [randomUUID()]));
  await client.call('putReadingPosition', { textId: 'sundarkand', chapter: 3, lineIndex: 20, updatedAt });
  await client.call('putFestivalReminder', { festivalId: 'ekadashi', enabled: true, updatedAt });
  await client.call('putDeviceToken', { token: 'first-phone', platform: 'android' });
  await client.call('listStreaks');
  await client.call('listReminders');
}

/** Every row that mentions `text`, by table. Tables come from the catalogue, so a new one cannot be missed. */
export async function rowsMentioning(db: Db, text: string): Promise<Record<string, string[]>> {
  const tables = await rowsOf<{ name: string }>(
    db,
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const found: Record<string, string[]> = {};
  for (const { name } of tables) {
    const rows = await rowsOf<{ row: string }>(
      db,
      sql`SELECT t::text AS row FROM ${sql.identifier(name)} t WHERE strpos(t::text, ${text}) > 0 ORDER BY 1`,
    );
    if (rows.length > 0) found[name] = rows.map(({ row }) => row);
  }
  return found;
}
