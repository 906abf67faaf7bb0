import { SearchMoonPhase } from 'astronomy-engine';
import { DAY_MS, utcDate, utcMidnight, type Interval } from '@/lib/time';
import { seriesOfKey, type PeriodKey, type Series } from './period-key';

// Meeus, Astronomical Algorithms, chapter 49: the mean new moon of lunation 0, and the mean month.
const LUNATION_ZERO = Date.UTC(2000, 0, 6, 14, 20);
const LUNATION_MS = 29.530588861 * DAY_MS;

const spans = new Map<string, Interval>();

/** 1-30. */
export function tithiOfSeries(series: Series): number {
  return Number(series.slice(1)) + (series[0] === 'K' ? 15 : 0);
}

/** When a tithi runs in a lunation. It is the same all over the Earth, so it is worked out once. */
export function tithiInLunation(series: Series, lunation: number): Interval {
  const name = `${series} ${lunation}`;
  let span = spans.get(name);
  if (!span) {
    const tithi = tithiOfSeries(series);
    const from = new Date(LUNATION_ZERO + (lunation + (tithi - 1) / 30) * LUNATION_MS - 3 * DAY_MS);
    const reaches = (index: number): number => SearchMoonPhase((index % 30) * 12, from, 8)!.date.getTime();
    span = { start: reaches(tithi - 1), end: reaches(tithi) };
    spans.set(name, span);
  }
  return span;
}

/** The first lunation in which the tithi begins at or after `ms`. */
export function lunationFrom(series: Series, ms: number): number {
  const lunation = Math.round((ms - LUNATION_ZERO) / LUNATION_MS - (tithiOfSeries(series) - 1) / 30);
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
