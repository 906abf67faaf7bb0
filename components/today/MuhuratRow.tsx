import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QUALITY_ICONS } from '@/components/panchang/QualityPill';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Muhurat } from '@/lib/panchang';
import { useNow } from '@/lib/state/clock';
import { useNames } from '@/lib/state/names';
import { useDates } from '@/lib/state/wording';
import { isWithin, type CivilDate } from '@/lib/time';

/** One named time. The heading above it gives its quality in words. */
export function MuhuratRow({
  muhurat,
  date,
  note,
}: {
  muhurat: Muhurat;
  date: CivilDate;
  note?: string;
}): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDates();
  const running = isWithin(useNow(), muhurat);
  const tone = muhurat.quality === 'neutral' ? 'quiet' : muhurat.quality;
  return (
    <View testID={`muhurat-${muhurat.name}`} className="flex-row gap-2">
      <View>
        <Icon name={QUALITY_ICONS[muhurat.quality]} size={18} tone={tone} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="secondary" weight="semibold" className="max-w-full">
            {names.muhurat(muhurat.name)}
          </Text>
          {running && <Pill tone="accent" label={t('common.now')} />}
          <View className="grow" />
          <Text variant="secondary" tone="quiet" className="max-w-full">
            {dates.range(muhurat, date)}
          </Text>
        </View>
        {note !== undefined && (
          <Text variant="caption" tone="quiet">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}
