import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import type { CivilDate } from '@/lib/time';
import { CityList } from './CityList';
import { DayObservances } from './DayObservances';
import { MonthGrid } from './MonthGrid';
import { TypedDate } from './TypedDate';

const TABS = ['date', 'city'] as const;
export type DateCityTab = (typeof TABS)[number];

interface DateCitySheetProps {
  open: boolean;
  onClose: () => void;
  tab: DateCityTab;
  onTab: (tab: DateCityTab) => void;
  date: CivilDate;
  onDate: (date: CivilDate) => void;
}

export function DateCitySheet({ open, onClose, tab, onTab, date, onDate }: DateCitySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      tall
      open={open}
      onClose={onClose}
      title={t('picker.title')}
      footer={<Button kind="action" label={t('common.done')} onPress={onClose} />}
    >
      <Segmented
        label={t('picker.title')}
        options={TABS.map((value) => ({ value, label: t(`picker.${value}`) }))}
        value={tab}
        onChange={onTab}
      />
      {tab === 'date' ? (
        <>
          <View className="-mx-4">
            <MonthGrid date={date} onDate={onDate} />
          </View>
          <BelowFold>
            <DayObservances date={date} />
            <TypedDate onDate={onDate} />
          </BelowFold>
        </>
      ) : (
        <CityList onChanged={onClose} />
      )}
    </Sheet>
  );
}
