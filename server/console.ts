import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { causeCode } from './db/database';
import { isFolderInUse, socketPathOf } from './db/embedded/folder-lock';
import { logToStdout } from './log';

async function psql(psqlArguments: string[], environment: Record<string, string>): Promise<number> {
  // Ctrl-C is psql's to handle.
  const ignore = (): void => undefined;
  process.on('SIGINT', ignore);
  try {
    const child = spawn('psql', psqlArguments, { stdio: 'inherit', env: { ...process.env, ...environment } });
    const [status] = (await once(child, 'exit')) as [number | null];
    return status ?? 1;
  } catch (error) {
    throw causeCode(error) === 'ENOENT'
      ? new Error("psql is not installed; it comes with PostgreSQL's client package")
      : error;
  } finally {
    process.off('SIGINT', ignore);
  }
}

/** Runs psql on the server's database, and returns its exit status. */
export async function runConsole(
  databaseUrl: string | undefined,
  dataFolder: string,
  psqlArguments: string[],
): Promise<number> {
  if (databaseUrl) {
    // Other users of the machine can read a process's arguments, but not its environment.
    const [, before, password, after] = /^([^/]+\/\/[^:/@]*):([^/]*)(@.*)$/.exec(databaseUrl) ?? [];
    if (password === undefined) return psql(['--dbname', databaseUrl, ...psqlArguments], {});
    return psql(['--dbname', `${before}${after}`, ...psqlArguments], {
      PGPASSWORD: decodeURIComponent(password),
    });
  }

  // A mistyped folder must not become a new database that takes the editor's work and serves nobody.
  if (!existsSync(join(dataFolder, 'database')))
    throw new Error(`${dataFolder} holds no database; run "panchang serve" first`);
  const own = (await isFolderInUse(dataFolder))
    ? null
    : await (await import('./open-database')).openDatabase(undefined, dataFolder, logToStdout);
  try {
    const target = [
      '--host',
      dirname(socketPathOf(dataFolder)),
      '--port',
      '5432',
      '--username',
      'postgres',
      '--dbname',
      'postgres',
    ];
    return await psql([...target, ...psqlArguments], {});
  } finally {
    await own?.close();
  }
}
