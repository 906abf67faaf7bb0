import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const EXPO_CLI = createRequire(__filename).resolve('expo/bin/cli');

/** Expo never calls its own services, so a build needs no account and no network. */
export const EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
};

/** Runs an Expo command that asks no questions. Its output goes to stderr, as `npm pack` prints its result on stdout. */
export function expo(args: string[], cwd?: string): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    stdio: ['ignore', 2, 2],
    env: { ...EXPO_ENV, EXPO_UNSTABLE_HEADLESS: '1', CI: '1' },
  });
}
