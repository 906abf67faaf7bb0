import type { Festival, FestivalOccurrence } from '@/lib/festivals';
import type { Place } from '@/lib/sky';
import type { Interval } from '@/lib/time';
import { clockOn, type Format, iso } from './output';

const NAME_WIDTH = 34;

function withIso(span: Interval | null): object | null {
  return span && { ...span, start: iso(span.start), end: iso(span.end) };
}

function notes(occurrence: FestivalOccurrence, tz: string): string[] {
  const { date, fastStart, fastEnd, paranaEnd, pujaWindow, bhadraEnd } = occurrence;
  const clock = (ms: number): string => clockOn(date, ms, tz);
  const range = (start: number, end: number): string =>
    start === end ? clock(start) : `${clock(start)} to ${clock(end)}`;
  return [
    fastStart !== null && `fast from ${clock(fastStart)}`,
    fastEnd !== null &&
      (paranaEnd === null ? `break at ${clock(fastEnd)}` : `parana ${range(fastEnd, paranaEnd)}`),
    pujaWindow && `puja ${range(pujaWindow.start, pujaWindow.end)}`,
    bhadraEnd !== null && `Bhadra ends ${clock(bhadraEnd)}`,
    occurrence.noMoonrise && 'the Moon does not rise',
    occurrence.nominalSun && '6:00 AM and 6:00 PM stand in for sunrise and sunset',
  ].filter((note) => typeof note === 'string');
}

export function festivalFormat(festivals: Festival[], { tz }: Place): Format<FestivalOccurrence> {
  const rows = new Map(festivals.map((festival) => [festival.id, festival]));
  const nameOf = ({ festivalId, ownName }: FestivalOccurrence): string => {
    const { name, tradition } = rows.get(festivalId)!;
    if (!ownName) return name.en;
    return tradition === 'vaishnava' ? `${ownName.en} (Vaishnava)` : ownName.en;
  };
  return {
    json: (occurrence) => ({
      ...occurrence,
      name: nameOf(occurrence),
      basis: withIso(occurrence.basis),
      decidingWindow: withIso(occurrence.decidingWindow),
      pujaWindow: withIso(occurrence.pujaWindow),
      bhadraEnd: iso(occurrence.bhadraEnd),
      fastStart: iso(occurrence.fastStart),
      fastEnd: iso(occurrence.fastEnd),
      paranaEnd: iso(occurrence.paranaEnd),
    }),
    text: (occurrence) =>
      `${occurrence.date}  ${nameOf(occurrence).padEnd(NAME_WIDTH)}  ${notes(occurrence, tz).join('; ')}`.trimEnd(),
  };
}
