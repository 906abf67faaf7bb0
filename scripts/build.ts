/** Builds the web app and the `panchang` command into `dist/`, unless nothing that they are made from has changed. */
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';
import { expo } from './expo';

const SOURCES = [
  'app',
  'assets',
  'cli',
  'components',
  'content',
  'lib',
  'public',
  'server',
  'scripts/build.ts',
];
const CONFIGURATION = [
  '.env',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'tailwind.config.ts',
  'package.json',
  'package-lock.json',
];
const STAMP = 'dist/built-from';

function filesIn(path: string): string[] {
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesIn(join(path, name)))
    : [path];
}

function fingerprint(): string {
  const hash = createHash('sha256').update(JSON.stringify([process.env.API_URL, process.env.SENTRY_DSN]));
  for (const file of [...SOURCES, ...CONFIGURATION].filter(existsSync).flatMap(filesIn)) {
    if (!file.includes('.test.')) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildWebApp(): Promise<void> {
  expo(['export', '--platform', 'web', '--output-dir', 'dist/web']);
  await generateSW({
    globDirectory: 'dist/web',
    swDest: 'dist/web/sw.js',
    // Large pictures and the fonts of other scripts are kept only once they have been seen.
    globPatterns: [
      '**/*.{html,js,css,png,ico}',
      'manifest.json',
      '**/*-card.*.webp',
      '**/{NotoSansDevanagari,Ionicons}*.ttf',
    ],
    globIgnores: [],
    runtimeCaching: [
      {
        urlPattern: /\/assets\/.+\.(webp|ttf)$/,
        handler: 'CacheFirst',
        options: { cacheName: 'assets', expiration: { maxEntries: 80 } },
      },
    ],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

async function buildCommand(): Promise<void> {
  await build({
    entryPoints: { panchang: 'cli/main.ts' },
    outdir: 'dist/cli',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    // Each command loads only what it needs.
    splitting: true,
    platform: 'node',
    format: 'esm',
    charset: 'utf8',
    external: ['@electric-sql/pglite', 'pg-native'],
    banner: {
      js: "import { createRequire as requireAt } from 'node:module'; const require = requireAt(import.meta.url);",
    },
  });
  cpSync('server/db/migrations', 'dist/cli/migrations', { recursive: true });
}

async function main(): Promise<void> {
  const current = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === current) return;
  for (const path of [STAMP, 'dist/web', 'dist/cli']) rmSync(path, { recursive: true, force: true });
  await buildWebApp();
  await buildCommand();
  writeFileSync(STAMP, current);
}

void main();
