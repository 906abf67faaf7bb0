import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** While `unsaved`, asks before Back, a swipe or closing the browser's tab loses what was typed. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return (
    <ConfirmSheet
      open={held !== null}
      onClose={() => setHeld(null)}
      title={t('sankalp.leave.question')}
      message={t('sankalp.leave.warning')}
      confirmLabel={t('sankalp.leave.confirm')}
      onConfirm={() => {
        setHeld(null);
        if (held) navigation.dispatch(held);
      }}
    />
  );
}
