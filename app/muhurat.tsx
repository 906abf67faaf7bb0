import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MuhuratScreen } from '@/components/muhurat/MuhuratScreen';

export default function MuhuratRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <MuhuratScreen key={date} askedDate={date} />;
}
