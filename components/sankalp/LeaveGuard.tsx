import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { holdBrowserBack } from '@/components/shell/browser-back';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { goBack } from '@/components/ui/StackScreen';

function guardBrowser(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  const release = holdBrowserBack(goBack);
  return () => {
    window.removeEventListener('beforeunload', ask);
    release();
  };
}

/** While `unsaved`, asks before Back, a swipe or closing the browser's tab loses what was typed. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));

  useEffect(() => (unsaved && Platform.OS === 'web' ? guardBrowser() : undefined), [unsaved]);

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
