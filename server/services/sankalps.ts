import { and, eq, isNull, notInArray } from 'drizzle-orm';
import { LIMITS } from '@/lib/contract';
import { winningSankalp, type Sankalp } from '@/lib/sankalp';
import type { Db } from '../db/database';
import { reminder, sankalp, sankalpSession } from '../db/schema';
import { asUser } from './as-user';
import { Refusal } from './refusal';

/** Oldest first, deleted ones included. One query, so that a sankalp and its sessions are of the same edit. */
export async function readSankalps(db: Db, userId: string, onlyId?: string): Promise<Sankalp[]> {
  const rows = await db
    .select({ parent: sankalp, session: sankalpSession })
    .from(sankalp)
    .innerJoin(
      sankalpSession,
      and(eq(sankalpSession.userId, sankalp.userId), eq(sankalpSession.sankalpId, sankalp.id)),
    )
    .where(and(eq(sankalp.userId, userId), onlyId ? eq(sankalp.id, onlyId) : undefined))
    .orderBy(sankalp.createdAt, sankalp.id, sankalpSession.reminderTime);

  const found = new Map<string, Sankalp>();
  for (const { parent, session } of rows) {
    const { userId: _owner, ...fields } = parent;
    const { userId: _sameOwner, sankalpId, ...sessionFields } = session;
    found.set(sankalpId, { ...fields, sessions: [...(found.get(sankalpId)?.sessions ?? []), sessionFields] });
  }
  return [...found.values()];
}

/** Returns the copy that won: the later edit, except that a deletion wins over all. */
export function saveSankalp(db: Db, userId: string, incoming: Sankalp): Promise<Sankalp> {
  return asUser(db, userId, async (tx) => {
    const [stored] = await readSankalps(tx, userId, incoming.id);
    if (stored && winningSankalp(incoming, stored) === stored) return stored;
    if (!stored) await checkRoom(tx, userId, incoming);

    const { sessions, ...row } = incoming;
    const parent = { userId, sankalpId: incoming.id };
    await tx
      .insert(sankalp)
      .values({ ...row, userId })
      .onConflictDoUpdate({ target: [sankalp.userId, sankalp.id], set: row });
    await tx
      .delete(sankalpSession)
      .where(and(eq(sankalpSession.userId, userId), eq(sankalpSession.sankalpId, incoming.id)));
    await tx.insert(sankalpSession).values(sessions.map((session) => ({ ...session, ...parent })));
    await matchReminders(tx, userId, incoming);
    return incoming;
  });
}

async function checkRoom(tx: Db, userId: string, { deletedAt }: Sankalp): Promise<void> {
  const mine = eq(sankalp.userId, userId);
  const living = deletedAt ? 0 : await tx.$count(sankalp, and(mine, isNull(sankalp.deletedAt)));
  if (living >= LIMITS.sankalpsPerUser) throw new Refusal('too_many_sankalps');
  if ((await tx.$count(sankalp, mine)) >= LIMITS.sankalpsEverPerUser) throw new Refusal('too_many_rows');
}

/** Leaves one reminder for each session that asks for it, and none for a deleted sankalp. */
async function matchReminders(tx: Db, userId: string, { id, sessions, deletedAt }: Sankalp): Promise<void> {
  const wanted = deletedAt ? [] : sessions.filter((session) => session.remind).map((session) => session.id);
  await tx
    .delete(reminder)
    .where(
      and(eq(reminder.userId, userId), eq(reminder.sankalpId, id), notInArray(reminder.sessionId, wanted)),
    );
  if (wanted.length === 0) return;
  await tx
    .insert(reminder)
    .values(wanted.map((sessionId) => ({ userId, sankalpId: id, sessionId })))
    .onConflictDoNothing();
}
