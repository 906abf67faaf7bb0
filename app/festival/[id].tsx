import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FestivalScreen } from '@/components/festivals/FestivalScreen';

export default function FestivalRoute(): ReactElement {
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  return <FestivalScreen id={id} date={date} />;
}
