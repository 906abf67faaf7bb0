import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';

const SECTIONS = ['panchang', 'texts', 'data', 'tracking', 'credits'] as const;

/** On the web this is also the public privacy notice that the app stores ask for. */
export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.about.title')}>
      <Page reading>
        {SECTIONS.map((section) => (
          <Card key={section} title={t(`settings.about.${section}.title`)}>
            <Text>{t(`settings.about.${section}.body`)}</Text>
          </Card>
        ))}
        <Text variant="secondary" tone="quiet" className="text-center">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </Page>
    </StackScreen>
  );
}
