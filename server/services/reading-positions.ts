import { and, eq } from 'drizzle-orm';
import { LIMITS, type ReadingPosition } from '@/lib/contract';
import type { Db } from '../db/database';
import { readingPosition as table } from '../db/schema';
import { asUser } from './as-user';
import { isLater } from './later-edit';
import { Refusal } from './refusal';

const columns = {
  textId: table.textId,
  chapter: table.chapter,
  lineIndex: table.lineIndex,
  updatedAt: table.updatedAt,
};

export function listReadingPositions(db: Db, userId: string): Promise<ReadingPosition[]> {
  return db.select(columns).from(table).where(eq(table.userId, userId)).orderBy(table.textId);
}

export function saveReadingPosition(
  db: Db,
  userId: string,
  position: ReadingPosition,
): Promise<ReadingPosition> {
  return asUser(db, userId, async (tx) => {
    const mine = eq(table.userId, userId);
    const [stored] = await tx
      .select(columns)
      .from(table)
      .where(and(mine, eq(table.textId, position.textId)));
    if (stored && !isLater(position, stored)) return stored;
    if (!stored && (await tx.$count(table, mine)) >= LIMITS.readingPositionsPerUser)
      throw new Refusal('too_many_rows');

    await tx
      .insert(table)
      .values({ ...position, userId })
      .onConflictDoUpdate({ target: [table.userId, table.textId], set: position });
    return position;
  });
}
