import names from './country-names.json';
import type { PlaceName } from './types';

// `npm run cities` writes the table from CLDR, because Hermes has no Intl.DisplayNames.
const COUNTRY_NAMES: Record<string, Required<PlaceName>> = names;

/** A country's name from its ISO code; an unknown code stands for itself. */
export function countryName(code: string): Required<PlaceName> {
  return COUNTRY_NAMES[code] ?? { en: code, hi: code };
}
