import { lunationAt, tithiOf, tithiSpan } from '@/lib/panchang';
import { boundedCache } from '@/lib/sky';
import { utcDate, utcMidnight, type Interval } from '@/lib/time';
import { seriesOfKey, type PeriodKey, type Series } from './period-key';

const spans = boundedCache<string, Interval>(4096);

/** When a series' tithi runs in a lunation. It is the same all over the Earth. */
export function tithiInLunation(series: Series, lunation: number): Interval {
  const name = `${series} ${lunation}`;
  const tithi = tithiOf(series[0] === 'K' ? 'krishna' : 'shukla', Number(series.slice(1)));
  return spans.get(name) ?? spans.keep(name, tithiSpan(lunation, tithi));
}

/** The first lunation in which the tithi begins at or after `ms`. */
export function lunationFrom(series: Series, ms: number): number {
  const lunation = lunationAt(ms);
  return tithiInLunation(series, lunation).start >= ms ? lunation : lunation + 1;
}

/** The UTC month in which the tithi begins, and "-2" for a second beginning in it. */
export function keyOfLunation(series: Series, lunation: number): PeriodKey {
  const monthOf = (index: number): string => utcDate(tithiInLunation(series, index).start).slice(0, 7);
  const month = monthOf(lunation);
  return `${month}-${series}${month === monthOf(lunation - 1) ? '-2' : ''}`;
}

export function lunationOfKey(key: PeriodKey): number {
  const first = lunationFrom(seriesOfKey(key), utcMidnight(`${key.slice(0, 7)}-01`));
  return key.endsWith('-2') ? first + 1 : first;
}
