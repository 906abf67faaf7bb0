import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CitySearch } from '@/components/date-city/CitySearch';
import { LocatedCity } from '@/components/date-city/LocatedCity';
import { useLocating } from '@/components/date-city/use-locating';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import type { City } from '@/lib/places';
import { changeSettings } from '@/lib/state/settings';
import { Step } from './Step';

const choose = (city: City): void => changeSettings({ city });

export function CityStep({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const [byName, setByName] = useState(false);
  const { busy, found, locate } = useLocating();

  if (byName || found === null) {
    return (
      <StackScreen
        title={t('onboarding.chooseCity')}
        onBack={found === null ? onBack : () => setByName(false)}
      >
        <Page reading>
          <CitySearch onCity={choose}>
            {found === null && <Notice message={t('picker.noLocation')} />}
          </CitySearch>
        </Page>
      </StackScreen>
    );
  }
  return (
    <Step
      title={t('onboarding.cityTitle')}
      message={t('onboarding.cityWhy')}
      footer={<Button kind="plain" label={t('common.back')} onPress={onBack} />}
    >
      {found ? (
        <LocatedCity city={found} onCity={choose} />
      ) : (
        <Button
          kind="action"
          icon="locate-outline"
          label={t('picker.useLocation')}
          busy={busy}
          onPress={locate}
        />
      )}
      <Button icon="search-outline" label={t('onboarding.chooseCity')} onPress={() => setByName(true)} />
      <Text variant="secondary" tone="quiet" className="text-center">
        {t('onboarding.privacy')}
      </Text>
    </Step>
  );
}
