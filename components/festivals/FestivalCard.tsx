import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import type { Observance } from '@/lib/festivals';
import { useNames } from '@/lib/state/names';
import { useDates } from '@/lib/state/wording';
import type { DateWording } from '@/lib/wording/dates';
import { CardFacts, type Fact } from './CardFacts';
import { FestivalPicture } from './FestivalPicture';
import { openFestival } from './links';
import { PictureCard } from './PictureCard';
import { nameIn, useBasisLine } from './wording';

function factsOf(t: TFunction, dates: DateWording, { festival, occurrence }: Observance): Fact[] {
  const { date, basis, fastStart, fastEnd, pujaWindow, bhadraEnd } = occurrence;
  if (fastStart !== null) {
    return [
      [t('festivals.fastStarts'), dates.time(fastStart, date)],
      [t('festivals.fastBreaks'), fastEnd === null ? t('festivals.noMoonrise') : dates.time(fastEnd, date)],
    ];
  }
  if (pujaWindow) return [[t('festivals.puja'), dates.range(pujaWindow, date)]];
  if (bhadraEnd !== null) return [[t('festivals.bhadraEnds'), dates.time(bhadraEnd, date)]];
  if (festival.rule.type === 'relative') return [];
  return [[t(`festivals.ends.${basis.type}`), dates.time(basis.end, date)]];
}

interface FestivalCardProps {
  observance: Observance;
  /** Yesterday's fast, still to be broken. */
  breaksToday?: boolean;
  /** A few lines on what it means, where the card is wide enough. */
  meaning?: string;
}

export function FestivalCard({ observance, breaksToday, meaning }: FestivalCardProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const basisLine = useBasisLine(observance);
  const { festival, occurrence } = observance;
  return (
    <PictureCard
      testID="festival-card"
      picture={<FestivalPicture festival={festival} size="card" />}
      date={occurrence.date}
      status={breaksToday ? t('festivals.breakToday') : undefined}
      title={nameIn(useNames(), observance)}
      onPress={() => openFestival(occurrence)}
    >
      <Text variant="secondary" tone="quiet" maxFontSizeMultiplier={1.5}>
        {basisLine}
      </Text>
      {meaning !== undefined && (
        <Text variant="secondary" className="mt-1">
          {meaning}
        </Text>
      )}
      <CardFacts facts={factsOf(t, dates, observance)} />
      {occurrence.nominalSun && (
        <Text variant="caption" tone="quiet">
          {t('festivals.nominalSun')}
        </Text>
      )}
    </PictureCard>
  );
}
