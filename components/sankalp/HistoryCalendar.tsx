import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Sankalp } from '@/lib/sankalp';
import { useToday } from '@/lib/state/clock';
import { useHistory } from '@/lib/state/sankalps';
import { useCity } from '@/lib/state/settings';
import { useDates } from '@/lib/state/wording';
import { addDays, dateAt, type CivilDate } from '@/lib/time';
import { monthAfter, monthBefore, monthStart, weeksOf } from '@/lib/time/month';
import { HistoryDay } from './HistoryDay';
import { OUTCOME_MARKS } from './outcome-marks';

/** A month of a sankalp's periods, from the month it began to the next one. */
export function HistoryCalendar({ sankalp }: { sankalp: Sankalp }): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  const began = dateAt(Date.parse(sankalp.createdAt), useCity().tz);
  const [paged, setPaged] = useState<CivilDate | null>(null);
  const month = paged ?? monthStart(today);
  // Only a monthly sankalp's coming days are news.
  const entries = useHistory(sankalp, month, addDays(monthAfter(month), -1)).filter(
    ({ outcome, firstDay }) => firstDay <= today || (sankalp.cadence === 'monthly' && outcome === 'upcoming'),
  );
  return (
    <View testID="history" className="gap-1 px-2 pb-3">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label={t('picker.previousMonth')}
          disabled={month <= began}
          onPress={() => setPaged(monthBefore(month))}
        />
        <Text variant="heading" role="heading" aria-live="polite" className="flex-1 text-center">
          {dates.monthYear(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('picker.nextMonth')}
          disabled={month > today}
          onPress={() => setPaged(monthAfter(month))}
        />
      </View>
      <View aria-hidden className="flex-row">
        {dates.shortWeekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            weight="semibold"
            tone="quiet"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {weekday}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week, row) => (
        <View key={row} className="flex-row gap-0.5">
          {week.map((day, column) =>
            day ? (
              <HistoryDay
                key={column}
                date={day}
                isToday={day === today}
                entry={entries.find(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay)}
              />
            ) : (
              <View key={column} className="flex-1 border border-transparent" />
            ),
          )}
        </View>
      ))}
      <View className="flex-row flex-wrap gap-x-4 px-2">
        {[...new Set(entries.map(({ outcome }) => outcome))].map((outcome) => (
          <View key={outcome} className="max-w-full flex-row items-center gap-1">
            <Icon name={OUTCOME_MARKS[outcome].icon} size={14} tone={OUTCOME_MARKS[outcome].tone} />
            <Text variant="caption" tone="quiet" className="shrink">
              {t(`sankalp.history.outcome.${outcome}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
