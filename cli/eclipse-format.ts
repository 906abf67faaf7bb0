import { type LocalEclipse, SUTAK_HOURS } from '@/lib/eclipses';
import type { Place } from '@/lib/sky';
import type { Interval } from '@/lib/time';
import { clockOn, columns, type Format, iso, longDate } from './output';

function eclipseJson({ eclipse, peak, date, view }: LocalEclipse): object {
  return {
    ...eclipse,
    date,
    peak: iso(peak),
    visibleHere: view !== null,
    typeHere: view?.type ?? null,
    firstContact: iso(view?.partial.start ?? null),
    maximum: iso(view?.maximum ?? null),
    lastContact: iso(view?.partial.end ?? null),
    visibleFrom: iso(view?.visible.start ?? null),
    visibleUntil: iso(view?.visible.end ?? null),
    sutakStart: iso(view?.sutak.start ?? null),
    sutakEnd: iso(view?.sutak.end ?? null),
  };
}

function eclipseText({ eclipse: { kind, type }, date, view }: LocalEclipse, tz: string): string {
  const heading = `${longDate(date)}: ${type} ${kind} eclipse`;
  if (!view) return `${heading}\n  Not visible here. No sutak applies.`;
  const range = ({ start, end }: Interval): string =>
    `${clockOn(date, start, tz)} to ${clockOn(date, end, tz)}`;
  return `${heading}\n${columns([
    ['Seen here as', view.type],
    ['Contacts', range(view.partial)],
    ['Maximum', clockOn(date, view.maximum, tz)],
    ['Above the horizon', range(view.visible)],
    ['Sutak', `${range(view.sutak)} (from ${SUTAK_HOURS[kind]} hours before first contact)`],
  ])}`;
}

export function eclipseFormat({ tz }: Place): Format<LocalEclipse> {
  return { json: eclipseJson, text: (eclipse) => eclipseText(eclipse, tz) };
}
