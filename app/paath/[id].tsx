import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PaathScreen } from '@/components/library/PaathScreen';

export default function PaathRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PaathScreen id={id} />;
}
