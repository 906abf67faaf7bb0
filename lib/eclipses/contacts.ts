import {
  AngleBetween,
  Body,
  Equator,
  KM_PER_AU,
  Observer,
  SearchGlobalSolarEclipse,
  SearchLunarEclipse,
} from 'astronomy-engine';
import { astroTime, type Place, RADIANS_PER_DEGREE } from '@/lib/sky';
import { DAY_MS, HOUR_MS, type Interval, MINUTE_MS, utcMidnight } from '@/lib/time';
import type { Eclipse } from './schema';

const SUN_RADIUS_KM = 695_700;
const MOON_RADIUS_KM = 1737.4;
/** The Moon's penumbra crosses the whole Earth in little more than six hours. */
const SOLAR_REACH_MS = 4 * HOUR_MS;
const PRECISION_MS = 500;

/** An eclipse's course at a place, whether or not it is above the horizon there. */
export interface Course {
  /** First to last contact; umbral for the Moon. */
  partial: Interval;
  maximum: number;
  /** Totality, or the ring. */
  central: (Interval & { type: 'total' | 'annular' }) | null;
}

export interface Circumstances {
  /** Greatest eclipse for the Earth as a whole. */
  peak: number;
  /** Null for a penumbral eclipse of the Moon, and for one of the Sun whose shadow misses the place. */
  course: Course | null;
}

interface Discs {
  /** Degrees between the centres, and each body's radius in degrees. */
  apart: number;
  sun: number;
  moon: number;
}

function discsAt(observer: Observer, ms: number): Discs {
  const time = astroTime(ms);
  const sun = Equator(Body.Sun, time, observer, false, true);
  const moon = Equator(Body.Moon, time, observer, false, true);
  const radius = (km: number, au: number): number => Math.asin(km / (au * KM_PER_AU)) / RADIANS_PER_DEGREE;
  return {
    apart: AngleBetween(sun.vec, moon.vec),
    sun: radius(SUN_RADIUS_KM, sun.dist),
    moon: radius(MOON_RADIUS_KM, moon.dist),
  };
}

/** Bisects to where `holds` stops being true, going from `inside` to `outside`. */
function edge(holds: (ms: number) => boolean, inside: number, outside: number): number {
  const middle = Math.round((inside + outside) / 2);
  if (Math.abs(outside - inside) <= PRECISION_MS) return middle;
  return holds(middle) ? edge(holds, middle, outside) : edge(holds, inside, middle);
}

// The library's local search skips on through the years when an eclipse misses the place, which takes
// seconds on a phone, and it overlooks a polar Sun that is up only between the contacts.
function solarCourse({ lat, lon }: Place, peak: number): Course | null {
  const observer = new Observer(lat, lon, 0);
  const [earliest, latest] = [peak - SOLAR_REACH_MS, peak + SOLAR_REACH_MS];
  const closing = (ms: number): boolean =>
    discsAt(observer, ms + PRECISION_MS).apart < discsAt(observer, ms).apart;
  const maximum = edge(closing, earliest, latest);
  const during = (test: (discs: Discs) => boolean): Interval | null => {
    const holds = (ms: number): boolean => test(discsAt(observer, ms));
    return holds(maximum)
      ? { start: edge(holds, maximum, earliest), end: edge(holds, maximum, latest) }
      : null;
  };

  const partial = during(({ apart, sun, moon }) => apart < sun + moon);
  if (!partial) return null;
  const central = during(({ apart, sun, moon }) => apart < Math.abs(sun - moon));
  const { sun, moon } = discsAt(observer, maximum);
  return { partial, maximum, central: central && { ...central, type: moon > sun ? 'total' : 'annular' } };
}

function lunarCourse(peak: number, partialMinutes: number, totalMinutes: number): Course | null {
  const around = (minutes: number): Interval => ({
    start: Math.round(peak - minutes * MINUTE_MS),
    end: Math.round(peak + minutes * MINUTE_MS),
  });
  if (partialMinutes === 0) return null;
  return {
    partial: around(partialMinutes),
    maximum: peak,
    central: totalMinutes > 0 ? { ...around(totalMinutes), type: 'total' } : null,
  };
}

/** Null if the sky has no such eclipse within a day of the row's date. */
export function circumstancesOf({ kind, date }: Eclipse, place: Place): Circumstances | null {
  const noon = utcMidnight(date) + DAY_MS / 2;
  const from = astroTime(noon - 2 * DAY_MS);
  const found = kind === 'lunar' ? SearchLunarEclipse(from) : SearchGlobalSolarEclipse(from);
  const peak = found.peak.date.getTime();
  if (Math.abs(peak - noon) > 1.5 * DAY_MS) return null;
  return {
    peak,
    course:
      'sd_partial' in found ? lunarCourse(peak, found.sd_partial, found.sd_total) : solarCourse(place, peak),
  };
}
