import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SankalpScreen } from '@/components/sankalp/SankalpScreen';

export default function SankalpRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SankalpScreen key={id} id={id} />;
}
