import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/Sheet';
import { CityList } from './CityList';

/** Changes the city, on screens that have no date to choose. */
export function CitySheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet tall open={open} onClose={onClose} title={t('onboarding.chooseCity')}>
      <CityList onChanged={onClose} />
    </Sheet>
  );
}
