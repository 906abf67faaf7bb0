import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{lib,components,content,server,cli,scripts}/**/*.test.ts'],
          env: { TEST_DATABASE_URL: '' },
        },
      },
      // The API suite again, on the PostgreSQL that scripts/with-postgres.sh provides.
      {
        extends: true,
        test: {
          name: 'postgres',
          include: process.env.TEST_DATABASE_URL ? ['server/**/*.test.ts'] : [],
          exclude: ['server/{stand-in,db/embedded}/**'],
        },
      },
    ],
    // Far from every tested city, so that a calculation which reads the device's zone fails.
    env: { TZ: 'America/St_Johns' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
