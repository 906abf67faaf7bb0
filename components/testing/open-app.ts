import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { storedSettings } from '@/lib/state/testing/stored-settings';

/** Starts the whole app at `path`, as a user who has been through onboarding unless `city` is null. */
export async function openApp(path, { now = '2025-03-14T09:00:00+05:30', ...settings } = {}) {
  await AsyncStorage.setItem('settings', storedSettings(settings));
  jest.useFakeTimers({ now: Date.parse(now) });
  const app = renderRouter('./app', { initialUrl: path });
  await waitFor(() => screen.getAllByRole('button'), { timeout: 30_000 });
  return app;
}
