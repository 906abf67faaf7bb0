import { preparePrivateFolder } from './data-folder';
import type { Database } from './db/database';
import { openEmbedded } from './db/embedded';
import { openPostgres } from './db/postgres';
import type { Log } from './log';
import { MIGRATIONS_FOLDER } from './paths';
import { seedContent } from './services/content/seed';
import { shippedContent } from './services/content/shipped';

/** PostgreSQL at `url`, or else the embedded database in `dataFolder`; migrated and seeded. */
export async function openDatabase(url: string | undefined, dataFolder: string, log: Log): Promise<Database> {
  if (!url) preparePrivateFolder(dataFolder);
  const database = await (url
    ? openPostgres(url, MIGRATIONS_FOLDER, log)
    : openEmbedded(dataFolder, MIGRATIONS_FOLDER, log));
  try {
    await seedContent(database.db, await shippedContent());
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
