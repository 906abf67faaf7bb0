import { eq } from 'drizzle-orm';
import { authUser, authVerification } from '../../db/schema';
import { asUser } from '../as-user';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { limitGuesses } from './attempts';
import { isAuthError } from './auth';
import type { Caller } from './sign-in';

export async function deleteAccount(
  services: Services,
  caller: Caller,
  password: string,
  address: string,
): Promise<void> {
  await limitGuesses(services, caller.email, address, async () => {
    try {
      await services.auth.api.verifyPassword({
        body: { password },
        headers: new Headers({ authorization: caller.authorization }),
      });
    } catch (error) {
      throw isAuthError(error, 'INVALID_PASSWORD')
        ? new Refusal('wrong_credentials', { field: 'password' })
        : error;
    }
  });
  await asUser(services.db, caller.id, async (tx) => {
    // Reset links have no foreign key. Every other row goes with the user's.
    await tx.delete(authVerification).where(eq(authVerification.value, caller.id));
    await tx.delete(authUser).where(eq(authUser.id, caller.id));
  });
}
