import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while `wanted`. A browser may refuse, and the Reader works the same. */
export function useStayAwake(wanted: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!wanted) return;
    const granted = activateKeepAwakeAsync(tag);
    granted.catch(() => undefined);
    return () => void granted.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [wanted, tag]);
}
