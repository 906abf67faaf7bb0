import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFestivalNamesByDay } from '@/components/festivals/use-names-by-day';
import { useAfterPaint } from '@/components/ui/use-after-paint';
import { useToday } from '@/lib/state/clock';
import { FIRST_DATE, LAST_DATE, type CivilDate } from '@/lib/time';
import { monthEnd, monthStart } from '@/lib/time/month';
import { DayCell } from './DayCell';
import { MonthFrame } from './MonthFrame';

interface MonthGridProps {
  date: CivilDate;
  onDate: (date: CivilDate) => void;
}

/** The month of `date`, and any other that the user pages to. */
export function MonthGrid({ date, onDate }: MonthGridProps): ReactElement {
  const today = useToday();
  const [paged, setPaged] = useState<{ from: CivilDate; month: CivilDate } | null>(null);
  const month = paged?.from === date ? paged.month : monthStart(date);
  const festivals = useFestivalNamesByDay(month, monthEnd(month));
  // The moons are half the work of drawing the grid, and arrive while its sheet is still sliding in.
  const painted = useAfterPaint();
  return (
    <View testID="month-grid">
      <MonthFrame
        look="ruled"
        month={month}
        onMonth={(to) => setPaged({ from: date, month: to })}
        earliest={FIRST_DATE}
        latest={LAST_DATE}
        cell={(day) => (
          <DayCell
            date={day}
            isToday={day === today}
            selected={day === date}
            festival={festivals[day]}
            moonless={!painted}
            onDate={onDate}
          />
        )}
      />
    </View>
  );
}
