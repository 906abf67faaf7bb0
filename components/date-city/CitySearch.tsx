import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Rows } from '@/components/ui/Rows';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { searchCities, suggestedCities, type Cities, type City } from '@/lib/places';
import { useCities } from '@/lib/state/cities';
import { CityRow } from './CityRow';

const MOST_RESULTS = 12;

interface CitySearchProps {
  onCity: (city: City) => void;
  /** Shown under the field until something is typed. */
  children?: ReactNode;
}

function Results({
  cities,
  typed,
  onCity,
}: CitySearchProps & { cities: Cities; typed: string }): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(
    () =>
      (typed.trim() ? searchCities(cities, typed, MOST_RESULTS) : suggestedCities(cities)).map((city) => (
        <CityRow key={city.id} city={city} onPress={() => onCity(city)} />
      )),
    [cities, typed, onCity],
  );
  return rows.length === 0 ? (
    <EmptyState icon="search-outline" message={t('picker.noCity')} />
  ) : (
    <Card flush>
      <Rows>{rows}</Rows>
    </Card>
  );
}

export function CitySearch({ onCity, children }: CitySearchProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const settled = useDeferredValue(typed);
  const { data: cities, isError, refetch } = useCities();
  return (
    <>
      <SearchField label={t('picker.searchCity')} value={typed} onChangeText={setTyped} />
      {typed === '' && children}
      {cities ? (
        <Results cities={cities} typed={settled} onCity={onCity} />
      ) : isError ? (
        <EmptyState
          icon="cloud-offline-outline"
          message={t('picker.citiesFailed')}
          action={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
        />
      ) : (
        <Skeleton rows={5} height={56} />
      )}
    </>
  );
}
