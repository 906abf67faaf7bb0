import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { auspiciousTimes, type Muhurat, type MuhuratId, type PanchangDay } from '@/lib/panchang';
import { useToday } from '@/lib/state/clock';
import { DayStrip } from './DayStrip';
import { MuhuratRow } from './MuhuratRow';

const AVOIDED: MuhuratId[] = ['rahuKaal', 'yamaganda', 'gulika'];

export function AuspiciousCard({ day }: { day: PanchangDay }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  if (day.polar) return null;

  const good = auspiciousTimes(day.muhurats);
  const windows = day.muhurats.filter(({ kind }) => kind === 'window');
  // People look for these by name, so one that does not hold today stays in the list with the reason.
  const cancelled = windows.filter(({ name, quality }) => quality !== 'good' && !AVOIDED.includes(name));
  const reason = (muhurat: Muhurat): string | undefined =>
    cancelled.includes(muhurat) ? t(muhurat.observed ? 'today.inRahuKaal' : 'today.notObserved') : undefined;
  const rows = (muhurats: Muhurat[]): ReactElement[] =>
    muhurats
      .sort((a, b) => a.start - b.start)
      .map((muhurat, index) => (
        <MuhuratRow key={index} muhurat={muhurat} date={day.date} note={reason(muhurat)} />
      ));

  return (
    <Card testID="auspicious" title={t('today.auspicious')}>
      <DayStrip day={day} />
      {rows([...good.filter(({ kind }) => kind === 'window'), ...cancelled])}
      <Text
        variant="secondary"
        weight="semibold"
        tone="good"
        role="heading"
        className="border-t border-hairline pt-3"
      >
        {t('today.goodChoghadiyas')}
      </Text>
      {rows(good.filter(({ kind }) => kind !== 'window'))}
      <Text
        variant="secondary"
        weight="semibold"
        tone="avoid"
        role="heading"
        className="border-t border-hairline pt-3"
      >
        {t('today.toAvoid')}
      </Text>
      {rows(windows.filter(({ name }) => AVOIDED.includes(name)))}
      <Button
        icon="time-outline"
        label={t('today.openDial')}
        onPress={() =>
          router.push({ pathname: '/muhurat', params: day.date === today ? {} : { date: day.date } })
        }
      />
    </Card>
  );
}
