import type { ErrorEvent } from '@sentry/react-native';
import type { CrashReporter } from '@/lib/client/ports';
import { sentryDsn } from './config';

const EMAIL = /\S+@\S+/g;

/** Addresses and breadcrumbs would reveal what someone recites, so a report is the error and the device alone. */
function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  for (const exception of event.exception?.values ?? [])
    exception.value = exception.value?.replace(EMAIL, '[e-mail]');
  const { os, app, device } = event.contexts ?? {};
  return {
    ...event,
    request: undefined,
    user: undefined,
    transaction: undefined,
    breadcrumbs: undefined,
    extra: undefined,
    contexts: { os, device: { model: device?.model }, app: { app_version: app?.app_version } },
  };
}

async function startSentry(dsn: string): Promise<typeof import('@sentry/react-native')> {
  const Sentry = await import('@sentry/react-native');
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    maxCacheItems: 1,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: withoutPersonalData,
  });
  return Sentry;
}

// Once started, Sentry also catches run-time errors that no screen does.
const sentry = sentryDsn ? startSentry(sentryDsn).catch(() => null) : null;

export const crashReporter: CrashReporter = {
  async report(error) {
    (await sentry)?.captureException(error);
  },
};
