import { useTranslation } from 'react-i18next';
import { countryName, type Temple } from '@/lib/places';
import { useCity } from '@/lib/state/settings';
import { useLocalizer } from '@/lib/state/wording';

interface TempleWording {
  distance(km: number): string;
  /** The town with its state, or with its country when that is not the user's own. */
  place(temple: Temple): string;
}

export function useTempleWording(): TempleWording {
  const { t } = useTranslation();
  const { own } = useLocalizer();
  const home = useCity().country;
  return {
    distance(km) {
      const digits = String(Math.round(km)).replace(/\B(?=\d{3}$)/, ',');
      // The figure and its unit stay on one line.
      return (km < 1 ? t('temples.underOneKm') : t('temples.km', { km: digits })).replace(/ /g, '\u00a0');
    },
    place({ town, region, country }) {
      const area = country === home ? region : countryName(country);
      return area && !town.en.includes(area.en)
        ? t('temples.place', { town: own(town), area: own(area) })
        : own(town);
    },
  };
}
