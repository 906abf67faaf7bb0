import { useMemo } from 'react';
import { streakOf, type Progress } from '@/lib/sankalp';
import { usePractice } from './practice';
import { NO_COUNTS } from './sankalps';

/** The longest streak that is running among these sankalps. */
export function useLongestStreak(sankalps: readonly Progress[]): number {
  const counts = usePractice((state) => state.counts);
  return useMemo(
    () =>
      Math.max(
        0,
        ...sankalps.map(
          ({ sankalp, period }) => streakOf(sankalp, counts[sankalp.id] ?? NO_COUNTS, period.key).current,
        ),
      ),
    [sankalps, counts],
  );
}
