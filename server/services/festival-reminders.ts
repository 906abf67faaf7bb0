import { and, eq } from 'drizzle-orm';
import { LIMITS, type FestivalReminder } from '@/lib/contract';
import type { Db } from '../db/database';
import { festivalReminder as table } from '../db/schema';
import { asUser } from './as-user';
import { isLater } from './later-edit';
import { Refusal } from './refusal';

const columns = { festivalId: table.festivalId, enabled: table.enabled, updatedAt: table.updatedAt };

export function listFestivalReminders(db: Db, userId: string): Promise<FestivalReminder[]> {
  return db.select(columns).from(table).where(eq(table.userId, userId)).orderBy(table.festivalId);
}

export function saveFestivalReminder(
  db: Db,
  userId: string,
  choice: FestivalReminder,
): Promise<FestivalReminder> {
  return asUser(db, userId, async (tx) => {
    const mine = eq(table.userId, userId);
    const [stored] = await tx
      .select(columns)
      .from(table)
      .where(and(mine, eq(table.festivalId, choice.festivalId)));
    if (stored && !isLater(choice, stored)) return stored;
    if (!stored && (await tx.$count(table, mine)) >= LIMITS.festivalRemindersPerUser)
      throw new Refusal('too_many_rows');

    await tx
      .insert(table)
      .values({ ...choice, userId })
      .onConflictDoUpdate({ target: [table.userId, table.festivalId], set: choice });
    return choice;
  });
}
