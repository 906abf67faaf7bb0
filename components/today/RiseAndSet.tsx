import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/ui/Columns';
import { Tile } from '@/components/ui/Tile';
import type { PanchangDay } from '@/lib/panchang';
import { useDates } from '@/lib/state/wording';

const EVENTS = {
  sun: [
    ['sunrise', 'sunny-outline'],
    ['sunset', 'partly-sunny-outline'],
  ],
  moon: [
    ['moonrise', 'moon-outline'],
    ['moonset', 'cloudy-night-outline'],
  ],
} as const;

export function RiseAndSet({ day, body }: { day: PanchangDay; body: keyof typeof EVENTS }): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <Columns>
      {EVENTS[body].map(([event, icon]) => {
        const at = day[event];
        return (
          <Tile
            key={event}
            testID={event}
            icon={icon}
            caption={t(`today.${event}`)}
            value={at === null ? t('today.none') : dates.time(at, day.date)}
          />
        );
      })}
    </Columns>
  );
}
