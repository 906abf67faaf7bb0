import { startTransition, useEffect, useState } from 'react';

const SETTLE_MS = 250;

/** False at first, so that a long screen can show its top at once and fill in the rest without blocking taps. */
export function useAfterPaint(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setPainted(true)), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return painted;
}
