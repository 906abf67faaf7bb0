import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFestivalNamesByDay } from '@/components/festivals/use-names-by-day';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/lib/state/clock';
import { useDates } from '@/lib/state/wording';
import { addDays, FIRST_DATE, LAST_DATE, type CivilDate } from '@/lib/time';
import { monthAfter, monthBefore, monthStart, weeksOf } from '@/lib/time/month';
import { DayCell } from './DayCell';

interface MonthGridProps {
  date: CivilDate;
  onDate: (date: CivilDate) => void;
}

/** The month of `date`, and any other that the user pages to. */
export function MonthGrid({ date, onDate }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  const [paged, setPaged] = useState<{ from: CivilDate; month: CivilDate } | null>(null);
  const month = paged?.from === date ? paged.month : monthStart(date);
  const last = addDays(monthAfter(month), -1);
  const festivals = useFestivalNamesByDay(month, last);
  return (
    <View testID="month-grid">
      <View className="flex-row items-center px-2">
        <IconButton
          icon="chevron-back"
          label={t('picker.previousMonth')}
          disabled={month <= FIRST_DATE}
          onPress={() => setPaged({ from: date, month: monthBefore(month) })}
        />
        <Text variant="heading" role="heading" aria-live="polite" className="flex-1 text-center">
          {dates.monthYear(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('picker.nextMonth')}
          disabled={last >= LAST_DATE}
          onPress={() => setPaged({ from: date, month: monthAfter(month) })}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {dates.shortWeekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            weight="semibold"
            tone="quiet"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {weekday}
          </Text>
        ))}
      </View>
      <View className="gap-px bg-hairline py-px">
        {weeksOf(month).map((week, row) => (
          <View key={row} className="flex-row gap-px">
            {week.map((day, column) =>
              day ? (
                <DayCell
                  key={column}
                  date={day}
                  isToday={day === today}
                  selected={day === date}
                  festival={festivals[day]}
                  onDate={onDate}
                />
              ) : (
                <View key={column} className="flex-1 bg-paper" />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
