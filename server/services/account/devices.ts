import { and, desc, eq, notInArray } from 'drizzle-orm';
import { LIMITS, type DeviceToken } from '@/lib/contract';
import { deviceToken } from '../../db/schema';
import { asUser } from '../as-user';
import type { Services } from '../services';
import type { Caller } from './sign-in';

export function registerDevice({ db, clock }: Services, caller: Caller, device: DeviceToken): Promise<void> {
  return asUser(db, caller.id, async (tx) => {
    const row = {
      ...device,
      userId: caller.id,
      authSessionId: caller.authSessionId,
      registeredAt: new Date(clock()),
    };
    await tx
      .insert(deviceToken)
      .values(row)
      .onConflictDoUpdate({ target: [deviceToken.userId, deviceToken.token], set: row });

    const mine = eq(deviceToken.userId, caller.id);
    const newest = tx
      .select({ token: deviceToken.token })
      .from(deviceToken)
      .where(mine)
      .orderBy(desc(deviceToken.registeredAt))
      .limit(LIMITS.devicesPerUser);
    await tx.delete(deviceToken).where(and(mine, notInArray(deviceToken.token, newest)));
  });
}
