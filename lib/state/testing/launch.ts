import { vi } from 'vitest';
import type { FakePhone } from '@/lib/client/testing/fake-phone';
import { storedSettings } from './stored-settings';

/** Starts the state layer afresh on a phone, as a new run of the app would, past onboarding. */
export async function launch(phone: FakePhone, apiUrl: string) {
  if (!phone.disk.has('settings')) phone.disk.set('settings', storedSettings());
  vi.resetModules();
  const app = {
    ...(await import('../account')),
    ...(await import('../festival-reminders')),
    ...(await import('../practice')),
    ...(await import('../reading-positions')),
    ...(await import('../recitations')),
    ...(await import('../recovery')),
    ...(await import('../reminder-schedule')),
    ...(await import('../runtime')),
    ...(await import('../sankalp-edits')),
    ...(await import('../settings')),
    ...(await import('../start-practice')),
    ...(await import('../sync-status')),
  };
  app.providePorts(phone.launch(apiUrl).ports);
  await app.loadSettings();
  await app.startPractice();
  return app;
}

export type App = Awaited<ReturnType<typeof launch>>;
