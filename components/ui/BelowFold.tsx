import type { ReactNode } from 'react';
import { useAfterPaint } from './use-after-paint';

/** Holds back what a phone shows only on scrolling, until the top of the screen is drawn. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useAfterPaint() && children;
}
