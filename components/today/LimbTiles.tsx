import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/ui/Columns';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import type { PanchangDay } from '@/lib/panchang';
import { useNames } from '@/lib/state/names';
import { useDates } from '@/lib/state/wording';
import { spansOf, type DayLimb } from './day-limbs';
import { LimbSheet } from './LimbSheet';

function LimbTile({
  day,
  limb,
  onPress,
}: {
  day: PanchangDay;
  limb: DayLimb;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const name = useNames()[limb];
  const dates = useDates();
  const [first, ...later] = spansOf(day, limb);
  return (
    <Tile
      testID={limb}
      caption={t(`limbs.${limb}.caption`)}
      value={name(first.index)}
      note={dates.until(first.end, day.date)}
      onPress={onPress}
    >
      {later.map(({ index, end }) => (
        <Text key={index} variant="caption" tone="quiet">
          {end < day.dayEnd
            ? t('today.thenUntil', { name: name(index), time: dates.time(end, day.date) })
            : t('today.then', { name: name(index) })}
        </Text>
      ))}
    </Tile>
  );
}

export function LimbTiles({ day }: { day: PanchangDay }): ReactElement {
  const [sheet, setSheet] = useState<{ open: boolean; limb: DayLimb }>({ open: false, limb: 'tithi' });
  const tile = (limb: DayLimb): ReactElement => (
    <LimbTile key={limb} day={day} limb={limb} onPress={() => setSheet({ open: true, limb })} />
  );
  return (
    <>
      <Columns count={1}>{tile('tithi')}</Columns>
      <Columns>{(['nakshatra', 'yoga', 'karana', 'vara'] as const).map(tile)}</Columns>
      <LimbSheet {...sheet} day={day} onClose={() => setSheet({ ...sheet, open: false })} />
    </>
  );
}
