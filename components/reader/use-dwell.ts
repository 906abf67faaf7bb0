import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A browser cannot tell, and always answers yes. */
const usesScreenReader = async (): Promise<boolean> =>
  Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();

/** Calls `onRead` when a line has been lit for `ms`, or never if that is null or a screen reader sets the pace. */
export function useDwell(ms: number | null, onRead: () => void): void {
  const read = useEffectEvent(onRead);
  useEffect(() => {
    if (ms === null) return;
    let waiting = true;
    const timer = setTimeout(async () => {
      if (!(await usesScreenReader()) && waiting) read();
    }, ms);
    return () => {
      waiting = false;
      clearTimeout(timer);
    };
  }, [ms]);
}
