import { calendarFor } from '@/lib/reminders';
import { countsOf, type Counts, type PracticeCalendar, type Sankalp } from '@/lib/sankalp';
import type { Db } from '../db/database';
import { talliesAfter } from '../db/tallies';
import { readProfile } from './profile';
import { readSankalps } from './sankalps';

/** What streaks and reminder times are derived from. */
export interface Practice {
  /** Null until the user has a profile: without a city there is no "today". */
  calendar: PracticeCalendar | null;
  sankalps: { sankalp: Sankalp; counts: Counts }[];
}

export async function readPractice(tx: Db, userId: string): Promise<Practice> {
  const profile = await readProfile(tx, userId);
  const tallies = await talliesAfter(tx, userId, 0);
  const living = (await readSankalps(tx, userId)).filter(({ deletedAt }) => deletedAt === null);
  return {
    calendar: profile && calendarFor(profile.city, profile.ekadashiTradition),
    sankalps: living.map((sankalp) => ({
      sankalp,
      counts: countsOf(tallies.filter(({ sankalpId }) => sankalpId === sankalp.id)),
    })),
  };
}
