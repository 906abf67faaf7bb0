import { sql } from 'drizzle-orm';
import { describeFailure } from '../log';
import { Refusal } from './refusal';
import type { Services } from './services';

export async function checkHealth({ db, log }: Services): Promise<{ status: 'ok' }> {
  try {
    await db.execute(sql`SELECT 1`);
    return { status: 'ok' };
  } catch (error) {
    log({ event: 'database_unreachable', ...describeFailure(error) });
    throw new Refusal('unavailable');
  }
}
