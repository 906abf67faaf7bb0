import type { PlaceName } from '@/lib/places/types';

/** Where CLDR's formal name is not the one that people use. */
const EVERYDAY_NAMES: Record<string, Partial<PlaceName>> = {
  US: { hi: 'अमेरिका' },
  GB: { hi: 'ब्रिटेन' },
  HK: { en: 'Hong Kong', hi: 'हांगकांग' },
  MO: { en: 'Macao', hi: 'मकाऊ' },
  MM: { en: 'Myanmar', hi: 'म्यांमार' },
};

const OTHER_NAMES: Record<string, string[]> = {
  IN: ['Bharat'],
  US: ['USA', 'America', 'United States of America'],
  GB: ['UK', 'Great Britain'],
  AE: ['UAE'],
  NL: ['Holland'],
};

const inEnglish = new Intl.DisplayNames('en', { type: 'region' });
const inHindi = new Intl.DisplayNames('hi', { type: 'region' });

export function cldrCountryName(code: string): Required<PlaceName> {
  const en = (inEnglish.of(code) ?? code).replace(' & ', ' and ');
  return { en, hi: inHindi.of(code) ?? code, ...EVERYDAY_NAMES[code] };
}

/** Everything that a user may type for a country. */
export function countryTerms(code: string): string[] {
  const { en, hi } = cldrCountryName(code);
  return [en, hi, code, ...(OTHER_NAMES[code] ?? [])];
}
