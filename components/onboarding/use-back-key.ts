import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Onboarding's steps are not routes, so Android's Back key would otherwise close the app. */
export function useBackKey(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
