import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

// This code runs as server/paths.ts, or bundled into dist/cli with the migrations next to it.
const isBundled = existsSync(beside('./migrations'));

export const MIGRATIONS_FOLDER = beside(isBundled ? './migrations' : './db/migrations');
export const WEB_FOLDER = beside(isBundled ? '../web' : '../dist/web');
