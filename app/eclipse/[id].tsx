import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EclipseScreen } from '@/components/festivals/EclipseScreen';

export default function EclipseRoute(): ReactElement {
  return <EclipseScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
