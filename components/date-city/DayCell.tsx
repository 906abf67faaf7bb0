import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MoonPhase } from '@/components/panchang/MoonPhase';
import type { Layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dateParts, type CivilDate } from '@/lib/time';
import type { DayDetails } from './use-day-details';

interface DayCellProps {
  date: CivilDate;
  isToday: boolean;
  selected: boolean;
  /** Null shows the number alone, and keeps the moon's place. */
  details: DayDetails | null;
  layout: Layout;
  onDate: (date: CivilDate) => void;
}

export function DayCell({ date, isToday, selected, details, layout, onDate }: DayCellProps): ReactElement {
  return (
    <Touchable
      aria-label={details?.spokenLabel}
      aria-pressed={selected}
      onPress={() => onDate(date)}
      className={`flex-1 items-center justify-center ${layout.desktop ? 'py-2.5' : 'py-1'} ${isToday ? 'bg-action-wash' : 'bg-panel'}`}
    >
      <Text
        variant="heading"
        tone={isToday ? 'accent' : 'body'}
        maxFontSizeMultiplier={1.4}
        className={details ? undefined : 'mb-3.5'}
      >
        {dateParts(date).day}
      </Text>
      {details && <MoonPhase {...details.moon} size={14} />}
      {details && layout.tablet && (
        <Text variant="tab" weight="regular" tone="quiet" scale={0.92} className="max-w-full text-center">
          {details.tithi}
        </Text>
      )}
      {details?.hasFestival && (
        <View testID="festival-dot" className="absolute right-1 top-1 h-1.5 w-1.5 rounded-full bg-accent" />
      )}
      {selected && <View className="absolute inset-0 rounded-sm border-2 border-emphasis" />}
    </Touchable>
  );
}
