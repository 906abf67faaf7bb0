import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useLayout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { GoogleMap, type GoogleMapProps } from './GoogleMap';
import { Locator } from './Locator';

export type MapKind = 'google' | 'drawn' | 'offline';

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

export function TempleMap({
  kind,
  ...props
}: Omit<GoogleMapProps, 'height'> & { kind: MapKind }): ReactElement {
  const { t } = useTranslation();
  const { tablet } = useLayout();
  // On a phone the map would push the matches behind the keyboard.
  const givesWay = useKeyboardShown() && !tablet;
  if (kind === 'offline') return <Notice icon="cloud-offline-outline" message={t('temples.mapOffline')} />;
  const Drawing = kind === 'google' ? GoogleMap : Locator;
  return (
    <View
      className="overflow-hidden rounded-2xl border border-hairline"
      style={{ display: givesWay ? 'none' : 'flex' }}
    >
      <Drawing {...props} height={tablet ? 440 : 280} />
    </View>
  );
}
