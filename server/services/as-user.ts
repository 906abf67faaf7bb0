import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { authUser } from '../db/schema';
import { Refusal } from './refusal';

/**
 * A transaction that holds the user's row, so that one user's writes run one at a time across every device
 * and process. `work` can therefore read, decide and write without a race.
 */
export function asUser<Result>(db: Db, userId: string, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    const [user] = await tx
      .select({ id: authUser.id })
      .from(authUser)
      .where(eq(authUser.id, userId))
      .for('no key update');
    if (!user) throw new Refusal('unauthorized');
    return work(tx);
  });
}
