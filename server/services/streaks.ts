import { eq } from 'drizzle-orm';
import type { Streak } from '@/lib/contract';
import { currentPeriod, streakOf } from '@/lib/sankalp';
import { streak } from '../db/schema';
import { asUser } from './as-user';
import { readPractice } from './practice';
import type { Services } from './services';

/** Worked out on each read, because a missed day causes no write. Empty until the user has a profile. */
export function listStreaks({ db, clock }: Services, userId: string): Promise<Streak[]> {
  return asUser(db, userId, async (tx) => {
    const { calendar, sankalps } = await readPractice(tx, userId);
    if (!calendar) return [];
    const streaks = sankalps.map(({ sankalp, counts }) => ({
      sankalpId: sankalp.id,
      ...streakOf(sankalp, counts, currentPeriod(sankalp, clock(), calendar).key),
    }));

    await tx.delete(streak).where(eq(streak.userId, userId));
    if (streaks.length > 0) await tx.insert(streak).values(streaks.map((row) => ({ ...row, userId })));
    return streaks;
  });
}
