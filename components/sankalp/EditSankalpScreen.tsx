import type { ReactElement } from 'react';
import { draftOf } from '@/lib/sankalp';
import { SankalpForm } from './SankalpForm';
import { WithSankalp } from './WithSankalp';

export function EditSankalpScreen({ id }: { id: string }): ReactElement {
  return (
    <WithSankalp id={id}>
      {({ sankalp }) => <SankalpForm initial={draftOf(sankalp)} existing={sankalp} />}
    </WithSankalp>
  );
}
