import { eq } from 'drizzle-orm';
import type { Credentials, SignedIn, User } from '@/lib/contract';
import type { Db } from '../../db/database';
import { authSession, authUser } from '../../db/schema';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { countAddressAttempt, limitGuesses } from './attempts';
import { isAuthError, type Auth } from './auth';

export interface Caller extends User {
  authSessionId: string;
  /** The header that proved it. */
  authorization: string;
}

function signedIn({ headers, response }: { headers: Headers; response: { user: User } }): SignedIn {
  const authToken = headers.get('set-auth-token');
  if (!authToken) throw new Error('better-auth gave no token');
  return { authToken, user: { id: response.user.id, email: response.user.email } };
}

export async function signUp(
  services: Services,
  credentials: Credentials,
  address: string,
): Promise<SignedIn> {
  await countAddressAttempt(services, address);
  try {
    return signedIn(
      await services.auth.api.signUpEmail({ body: { ...credentials, name: '' }, returnHeaders: true }),
    );
  } catch (error) {
    // Asked of the database, because the loser of two sign-ups at once gets only a general failure.
    const taken = await services.db.$count(authUser, eq(authUser.email, credentials.email));
    throw taken ? new Refusal('email_taken', { field: 'email' }) : error;
  }
}

export function signIn(services: Services, credentials: Credentials, address: string): Promise<SignedIn> {
  return limitGuesses(services, credentials.email, address, async () => {
    try {
      return signedIn(await services.auth.api.signInEmail({ body: credentials, returnHeaders: true }));
    } catch (error) {
      throw isAuthError(error, 'INVALID_EMAIL_OR_PASSWORD') ? new Refusal('wrong_credentials') : error;
    }
  });
}

export async function signOut(db: Db, caller: Caller): Promise<void> {
  await db.delete(authSession).where(eq(authSession.id, caller.authSessionId));
}

/** A database that fails throws here: a 401 would send the user to sign in for no fault of the token. */
export async function authenticate(auth: Auth, authorization: string | undefined): Promise<Caller> {
  if (!authorization) throw new Refusal('unauthorized');
  const found = await auth.api.getSession({ headers: new Headers({ authorization }) });
  if (!found) throw new Refusal('unauthorized');
  return { id: found.user.id, email: found.user.email, authSessionId: found.session.id, authorization };
}
