import { startTransition, useEffect, useState } from 'react';

/**
 * False for the first frame that shows a `subject`, so that a long screen can show its top at once and fill in
 * the rest without blocking taps.
 */
export function useAfterPaint(subject = ''): boolean {
  const [painted, setPainted] = useState<string | null>(null);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A frame callback runs before its frame is drawn, and a timer set there runs after.
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPainted(subject)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [subject]);
  return painted === subject;
}
