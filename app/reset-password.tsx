import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewPasswordScreen } from '@/components/account/NewPasswordScreen';
import { ResetMailScreen } from '@/components/account/ResetMailScreen';

export default function ResetPasswordRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token?: string }>();
  return token ? <NewPasswordScreen key={token} token={token} /> : <ResetMailScreen />;
}
