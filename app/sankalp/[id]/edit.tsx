import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditSankalpScreen } from '@/components/sankalp/EditSankalpScreen';

export default function EditSankalpRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditSankalpScreen key={id} id={id} />;
}
