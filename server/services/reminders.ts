import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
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
    const now = clock();
    const upcoming = (await readPractice(tx, userId, now, 'current')).flatMap(
      ({ sankalp, counts, calendar }) => nextReminders(sankalp, counts, now, calendar),
    );
    const rows = await tx.select().from(reminder).where(eq(reminder.userId, userId)).orderBy(reminder.id);
    const stored = rows.map(({ userId: _owner, ...row }) => row);
    const reminders = stored.map((row) => {
      const report = reports.find(({ sessionId }) => sessionId === row.sessionId);
      const next = upcoming.find(({ sessionId }) => sessionId === row.sessionId);
      return report ? { ...row, ...report } : next ? movedTo(row, next) : row;
    });

    if (!isDeepStrictEqual(reminders, stored)) {
      await tx.delete(reminder).where(eq(reminder.userId, userId));
      await tx.insert(reminder).values(reminders.map((row) => ({ ...row, userId })));
    }
    return reminders;
  });
}
