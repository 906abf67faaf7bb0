import { test as base, expect } from '@playwright/test';
import { startStandIn } from '@/server/stand-in';

export const WEB_DIR = process.env.WEB_DIR ?? 'dist/web';

/** Each worker has a stand-in backend that also serves the exported app. An uncaught page error fails the test. */
export const test = base.extend({
  sharedBackend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const backend = await startStandIn({ webDir: WEB_DIR });
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  backend: async ({ sharedBackend }, provide) => {
    await sharedBackend.reset();
    await provide(sharedBackend);
  },
  baseURL: ({ backend }, provide) => provide(backend.url),
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
