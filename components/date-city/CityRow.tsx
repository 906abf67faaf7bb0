import type { ReactElement } from 'react';
import { LinkRow } from '@/components/ui/LinkRow';
import { countryName, type City } from '@/lib/places';
import { useLocalizer } from '@/lib/state/wording';

/** A city with its state and country, which tell namesakes apart. */
export function CityRow({ city, onPress }: { city: City; onPress?: () => void }): ReactElement {
  const { own } = useLocalizer();
  const whereabouts = [city.region, countryName(city.country)].flatMap((name) => (name ? own(name) : []));
  return (
    <LinkRow
      testID="city-row"
      icon="location-outline"
      title={own(city.name)}
      summary={whereabouts.join(', ')}
      onPress={onPress}
    />
  );
}
