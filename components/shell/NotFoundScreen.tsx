import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';

/** For an unknown address, and for a known one whose id or date names nothing. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.notFoundTitle')}>
      <EmptyState
        icon="compass-outline"
        message={t('common.notFound')}
        action={{ label: t('common.goToToday'), onPress: () => router.dismissTo('/') }}
      />
    </StackScreen>
  );
}
