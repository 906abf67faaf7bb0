// Writes content/eclipses.json: every eclipse of the supported years. Run with `npm run eclipses`.
import { writeFileSync } from 'node:fs';
import {
  type AstroTime,
  NextGlobalSolarEclipse,
  NextLunarEclipse,
  SearchGlobalSolarEclipse,
  SearchLunarEclipse,
} from 'astronomy-engine';
import { type Eclipse, eclipseSchema } from '@/lib/eclipses';
import { astroTime } from '@/lib/sky';
import { FIRST_DATE, LAST_DATE, utcDate, utcMidnight } from '@/lib/time';

const OUTPUT = new URL('../content/eclipses.json', import.meta.url);

type Search = (from: AstroTime) => { kind: string; peak: AstroTime };

function series(kind: Eclipse['kind'], first: Search, next: Search): Eclipse[] {
  const rows: Eclipse[] = [];
  for (let found = first(astroTime(utcMidnight(FIRST_DATE))); ; found = next(found.peak)) {
    const date = utcDate(found.peak.date.getTime());
    if (date > LAST_DATE) return rows;
    rows.push(eclipseSchema.parse({ id: `${kind}-${date}`, kind, type: found.kind, date }));
  }
}

const eclipses = [
  ...series('solar', SearchGlobalSolarEclipse, NextGlobalSolarEclipse),
  ...series('lunar', SearchLunarEclipse, NextLunarEclipse),
].sort((a, b) => a.date.localeCompare(b.date));

const lines = eclipses.map(
  (row) =>
    `  { ${Object.entries(row)
      .map(([key, value]) => `"${key}": "${value}"`)
      .join(', ')} }`,
);
writeFileSync(OUTPUT, `[\n${lines.join(',\n')}\n]\n`);
console.log(`Wrote ${eclipses.length} eclipses`);
