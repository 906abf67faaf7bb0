import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import type { Reminder, ReminderReport } from '@/lib/contract';
import { nextReminders, type NextReminder } from '@/lib/reminders';
import { reminder } from '../db/schema';
import { asUser } from './as-user';
import { readPractice } from './practice';
import type { Services } from './services';

/** A ticket stands for one time, so it is dropped when the time moves. */
function movedTo(row: Reminder, { nextFireAt, deferredFromRahuKaal }: NextReminder): Reminder {
  const time = nextFireAt === null ? null : new Date(nextFireAt).toISOString();
  const unmoved = time !== null && row.nextFireAt !== null && Date.parse(row.nextFireAt) === Date.parse(time);
  return { ...row, nextFireAt: time, deferredFromRahuKaal, pushTicketId: unmoved ? row.pushTicketId : null };
}

/**
 * Stores what a device reports, and returns every reminder. A reported time is kept as it is, beside its
 * ticket. Any other is worked out afresh, by the function that the app uses.
 */
export function syncReminders(
  { db, clock }: Services,
  userId: string,
  reports: ReminderReport[],
): Promise<Reminder[]> {
  return asUser(db, userId, async (tx) => {
    const { calendar, sankalps } = await readPractice(tx, userId);
    const upcoming = calendar
      ? sankalps.flatMap(({ sankalp, counts }) => nextReminders(sankalp, counts, clock(), calendar))
      : [];
    const rows = await tx.select().from(reminder).where(eq(reminder.userId, userId)).orderBy(reminder.id);

    const reminders: Reminder[] = [];
    for (const { userId: _owner, ...stored } of rows) {
      const report = reports.find(({ sessionId }) => sessionId === stored.sessionId);
      const next = upcoming.find(({ sessionId }) => sessionId === stored.sessionId);
      const current = report ? { ...stored, ...report } : next ? movedTo(stored, next) : stored;
      if (!isDeepStrictEqual(current, stored)) {
        await tx
          .update(reminder)
          .set(current)
          .where(and(eq(reminder.userId, userId), eq(reminder.id, stored.id)));
      }
      reminders.push(current);
    }
    return reminders;
  });
}
