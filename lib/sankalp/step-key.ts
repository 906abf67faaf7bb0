import { addDays, isoWeekKey } from '@/lib/time';
import { mondayOfWeek, seriesOfKey, type PeriodKey } from './period-key';
import { keyOfLunation, lunationOfKey } from './tithi-cycle';

/** The key `steps` periods later in the same series. Keys follow one another alike in every city. */
export function stepKey(key: PeriodKey, steps: number): PeriodKey {
  const series = seriesOfKey(key);
  if (series === 'daily') return addDays(key, steps);
  if (series === 'weekly') return isoWeekKey(addDays(mondayOfWeek(key), steps * 7));
  return keyOfLunation(series, lunationOfKey(key) + steps);
}
