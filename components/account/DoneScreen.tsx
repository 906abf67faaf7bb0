import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';

interface DoneScreenProps {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** Takes the place of a form that has done its work. */
export function DoneScreen({ title, ...rest }: DoneScreenProps): ReactElement {
  return (
    <StackScreen title={title}>
      <EmptyState icon="checkmark-circle-outline" {...rest} />
    </StackScreen>
  );
}
