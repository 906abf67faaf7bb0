import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '@/components/account/AccountCard';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Page } from '@/components/ui/Page';
import { Rows } from '@/components/ui/Rows';
import { StackScreen } from '@/components/ui/StackScreen';
import { DisplayCard } from './DisplayCard';
import { LanguageCard } from './LanguageCard';
import { NotificationRows } from './NotificationRows';
import { PanchangCard } from './PanchangCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.title')}>
      <Page reading>
        <AccountCard />
        <LanguageCard />
        <PanchangCard />
        <DisplayCard />
        <Card flush>
          <Rows>
            <NotificationRows />
            <LinkRow
              icon="information-circle-outline"
              title={t('settings.about.title')}
              onPress={() => router.push('/about')}
            />
          </Rows>
        </Card>
        <SignOutButton />
      </Page>
    </StackScreen>
  );
}
