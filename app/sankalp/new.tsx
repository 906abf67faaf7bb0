import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewSankalpScreen } from '@/components/sankalp/NewSankalpScreen';

export default function NewSankalpRoute(): ReactElement {
  const { text } = useLocalSearchParams<{ text?: string }>();
  return <NewSankalpScreen key={text} textId={text} />;
}
