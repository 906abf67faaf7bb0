import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

type Move = 'forward' | 'back';

const MOVES: Partial<Record<string, Move>> = {
  ' ': 'forward',
  ArrowRight: 'forward',
  ArrowDown: 'forward',
  ArrowLeft: 'back',
  ArrowUp: 'back',
};

/** Space and the arrow keys step through the text, whichever button has the focus; Enter still presses it. */
export function useReaderKeys(enabled: boolean, moves: Record<Move, () => void>): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const move = MOVES[event.key];
    if (!move || event.altKey || event.ctrlKey || event.metaKey || document.querySelector('[aria-modal]'))
      return;
    event.preventDefault();
    event.stopPropagation();
    // A key that is held down must not run up a count.
    if (event.type === 'keydown' && !event.repeat) moves[move]();
  });

  useEffect(() => {
    if (!enabled || Platform.OS !== 'web') return;
    const listening = new AbortController();
    for (const type of ['keydown', 'keyup'] as const) {
      window.addEventListener(type, (event) => onKey(event), { capture: true, signal: listening.signal });
    }
    return () => listening.abort();
  }, [enabled]);
}
