import { router } from 'expo-router';

export function openSignIn(): void {
  router.navigate('/sign-in');
}
