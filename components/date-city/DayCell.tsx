import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MoonPhase } from '@/components/panchang/MoonPhase';
import { useLayout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { daylight, limbAt, moonElongation } from '@/lib/panchang';
import { useNames } from '@/lib/state/names';
import { useCity } from '@/lib/state/settings';
import { useDates } from '@/lib/state/wording';
import { dateParts, type CivilDate } from '@/lib/time';

interface DayCellProps {
  date: CivilDate;
  isToday: boolean;
  selected: boolean;
  /** The name of the day's festival, which shows as a dot. */
  festival?: string;
  /** Leaves the moon's place empty. */
  moonless: boolean;
  onDate: (date: CivilDate) => void;
}

export function DayCell({ date, isToday, selected, festival, moonless, onDate }: DayCellProps): ReactElement {
  const city = useCity();
  const dates = useDates();
  const { tablet, desktop } = useLayout();
  const { dayStart } = daylight(city, date);
  const tithi = useNames().tithi(limbAt('tithi', dayStart));
  return (
    <Touchable
      aria-label={[dates.full(date), tithi, festival].filter(Boolean).join(', ')}
      aria-pressed={selected}
      onPress={() => onDate(date)}
      className={`flex-1 items-center justify-center ${desktop ? 'py-2.5' : 'py-1'} ${isToday ? 'bg-action-wash' : 'bg-panel'}`}
    >
      <Text variant="heading" tone={isToday ? 'accent' : 'body'} maxFontSizeMultiplier={1.4}>
        {dateParts(date).day}
      </Text>
      {moonless ? (
        <View className="pointer-events-none h-3.5" />
      ) : (
        <MoonPhase elongation={moonElongation(dayStart)} size={14} southern={city.lat < 0} />
      )}
      {tablet && (
        <Text variant="tab" weight="regular" tone="quiet" scale={0.92} className="max-w-full text-center">
          {tithi}
        </Text>
      )}
      {festival !== undefined && (
        <View testID="festival-dot" className="absolute right-1 top-1 h-1.5 w-1.5 rounded-full bg-accent" />
      )}
      {selected && <View className="absolute inset-0 rounded-sm border-2 border-emphasis" />}
    </Touchable>
  );
}
