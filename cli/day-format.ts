import english from '@/content/names/en.json';
import { type Limb, LIMBS, type Muhurat, type PanchangDay } from '@/lib/panchang';
import type { Interval } from '@/lib/time';
import { namesOf } from '@/lib/wording/names';
import { clockOn, columns, type Format, iso, longDate } from './output';
import type { NamedPlace } from './place';

const INSTANT_FIELDS = [
  'sunrise',
  'sunset',
  'nextSunrise',
  'dayStart',
  'nightStart',
  'dayEnd',
  'moonrise',
  'moonset',
  'tithiEnd',
  'nakshatraEnd',
  'yogaEnd',
  'karanaEnd',
  'rahuStart',
  'rahuEnd',
] as const;
const LIMB_LABELS: Record<Limb, string> = {
  tithi: 'Tithi',
  nakshatra: 'Nakshatra',
  yoga: 'Yoga',
  karana: 'Karana',
};
const HEADINGS: [Muhurat['kind'], string][] = [
  ['window', 'Muhurats'],
  ['dayChoghadiya', 'Day choghadiya'],
  ['nightChoghadiya', 'Night choghadiya'],
];
const POLAR_NOTE =
  '  The Sun does not both rise and set: the limbs are read at 6:00 AM, and there is no Rahu Kaal.';

const names = namesOf(english, 'en');

function withIso(span: Interval): object {
  return { ...span, start: iso(span.start), end: iso(span.end) };
}

function dayJson(day: PanchangDay): object {
  return {
    ...day,
    ...Object.fromEntries(INSTANT_FIELDS.map((field) => [field, iso(day[field])])),
    spans: Object.fromEntries(LIMBS.map((limb) => [limb, day.spans[limb].map(withIso)])),
    muhurats: day.muhurats.map((muhurat) => ({
      ...withIso(muhurat),
      clear: muhurat.clear && withIso(muhurat.clear),
    })),
  };
}

function monthLine({ paksha, masa, purnimantaMasa, adhika, kshaya, samvat }: PanchangDay): string {
  const amanta = names.masa(masa, adhika) + (kshaya ? ' (kshaya)' : '');
  const month =
    masa === purnimantaMasa ? amanta : `${amanta} (amanta) or ${names.masa(purnimantaMasa)} (purnimanta)`;
  return `${month}, ${names.paksha(paksha)}, Vikram Samvat ${samvat}`;
}

function dayText(day: PanchangDay, { label, tz }: NamedPlace): string {
  const clock = (ms: number | null): string => clockOn(day.date, ms, tz);
  const range = ({ start, end }: Interval): string => `${clock(start)} to ${clock(end)}`;
  const limbRow = (limb: Limb): string[] => [
    LIMB_LABELS[limb],
    day.spans[limb].map(({ index, end }) => `${names[limb](index)} until ${clock(end)}`).join(', then '),
  ];
  const verdict = ({ name, quality, observed, start, end, clear }: Muhurat): string => {
    if (!observed) return 'not observed on a Wednesday';
    if (!clear) return name === 'rahuKaal' ? quality : `${quality} (in Rahu Kaal)`;
    return clear.start === start && clear.end === end
      ? quality
      : `${quality} from ${range(clear)}, outside Rahu Kaal`;
  };
  const section = ([kind, heading]: (typeof HEADINGS)[number]): string[] => {
    const muhurats = day.muhurats
      .filter((muhurat) => muhurat.kind === kind)
      .sort((a, b) => a.start - b.start);
    const rows = muhurats.map((muhurat) => [names.muhurat(muhurat.name), range(muhurat), verdict(muhurat)]);
    return rows.length > 0 ? [heading, columns(rows)] : [];
  };

  return [
    `${longDate(day.date)}, ${label}`,
    columns([
      ['Month', monthLine(day)],
      ['Vara', names.vara(day.vara)],
      ...LIMBS.map(limbRow),
      ['Sunrise', clock(day.sunrise)],
      ['Sunset', clock(day.sunset)],
      ['Moonrise', clock(day.moonrise)],
      ['Moonset', clock(day.moonset)],
    ]),
    ...(day.polar ? [POLAR_NOTE] : HEADINGS.flatMap(section)),
  ].join('\n');
}

export function dayFormat(place: NamedPlace): Format<PanchangDay> {
  return { json: dayJson, text: (day) => dayText(day, place) };
}
