import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceGrid } from '@/components/ui/ChoiceGrid';
import { Labelled } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { minutesOfTime, timeOfMinutes } from '@/lib/sankalp';
import { clockOf } from './wording';

const HALF_DAY = 12 * 60;
const DAY = 2 * HALF_DAY;
/** Twelve o'clock is hour 0 of its half of the day. */
const HOURS = Array.from({ length: 12 }, (_, index) => ({
  value: (index + 1) % 12,
  label: String(index + 1),
}));
const MINUTES = Array.from({ length: 12 }, (_, index) => ({
  value: index * 5,
  label: String(index * 5).padStart(2, '0'),
}));

interface TimeSheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** 24-hour "HH:mm". */
  value: string;
  onChange: (time: string) => void;
}

/** The system's picker follows the device's clock format, and the app's clocks are always 12-hour. */
export function TimeSheet({ value, onChange, ...sheet }: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const minutes = minutesOfTime(value);
  const hour = Math.floor((minutes % HALF_DAY) / 60);
  const half = minutes < HALF_DAY ? 'am' : 'pm';
  const move = (by: number): void => onChange(timeOfMinutes((minutes + by + DAY) % DAY));
  return (
    <Sheet {...sheet} footer={<Button kind="action" label={t('common.done')} onPress={sheet.onClose} />}>
      <View className="flex-row items-center">
        <IconButton framed icon="remove" label={t('sankalp.time.earlier')} onPress={() => move(-1)} />
        <Text
          testID="chosen-time"
          variant="hero"
          aria-live="polite"
          maxFontSizeMultiplier={1.2}
          className="flex-1 text-center"
        >
          {clockOf(value)}
        </Text>
        <IconButton framed icon="add" label={t('sankalp.time.later')} onPress={() => move(1)} />
      </View>
      <Segmented
        label={t('sankalp.time.half')}
        options={(['am', 'pm'] as const).map((own) => ({ value: own, label: t(`sankalp.time.${own}`) }))}
        value={half}
        onChange={(next) => next !== half && move(HALF_DAY)}
      />
      <Labelled label={t('sankalp.time.hour')}>
        <ChoiceGrid
          label={t('sankalp.time.hour')}
          columns={6}
          options={HOURS}
          value={hour}
          onChange={(next) => move((next - hour) * 60)}
        />
      </Labelled>
      <Labelled label={t('sankalp.time.minute')}>
        <ChoiceGrid
          label={t('sankalp.time.minute')}
          columns={6}
          options={MINUTES}
          value={minutes % 60}
          onChange={(next) => move(next - (minutes % 60))}
        />
      </Labelled>
    </Sheet>
  );
}
