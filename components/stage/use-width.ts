import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, starting from a guess. A hidden tab measures 0, which is ignored. */
export function useWidth(guess: number): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [measured, setMeasured] = useState<number | null>(null);
  return [measured ?? guess, ({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout.width)];
}
