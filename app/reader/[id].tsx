import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReaderScreen } from '@/components/reader/ReaderScreen';

export default function ReaderRoute(): ReactElement {
  const { id, sankalp } = useLocalSearchParams<{ id: string; sankalp?: string }>();
  return <ReaderScreen id={id} sankalpId={sankalp} />;
}
