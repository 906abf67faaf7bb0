import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Navigates after slow work only if the user is still here; otherwise it would close some other screen. */
export function useWhileShown(): (navigate: () => void) => void {
  const shown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      shown.current = true;
      return () => void (shown.current = false);
    }, []),
  );
  return (navigate) => {
    if (shown.current) navigate();
  };
}
