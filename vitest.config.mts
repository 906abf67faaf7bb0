import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    include: ['{lib,components,content,server,cli,scripts}/**/*.test.ts'],
    // Far from every tested city, so that a calculation which reads the device's zone fails.
    env: { TZ: 'America/St_Johns' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
