import type { ReactElement } from 'react';
import { SecondScript } from '@/components/ui/SecondScript';

/** An address is in Latin letters in every language. */
export function EmailAddress({ children }: { children: string }): ReactElement {
  return (
    <SecondScript variant="body" tone="body">
      {children}
    </SecondScript>
  );
}
