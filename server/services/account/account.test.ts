import { sql } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { LIMITS } from '@/lib/contract';
import { aSankalp } from '@/lib/sankalp/testing/builders';
import { DAY_MS, MINUTE_MS } from '@/lib/time';
import { rowsOf } from '../../db/database';
import { authAttempt, authSession, deviceToken } from '../../db/schema';
import { clientOf, PASSWORD, signIn, signUp } from '../../testing/client';
import { fillAccount, manyRecitations, rowsMentioning } from '../../testing/rows';
import { serverForTests } from '../../testing/server';

const PER_ADDRESS = 30;
const server = serverForTests({
  clock: () => Date.now(),
  trustedProxies: 1,
  attemptsPerAddress: PER_ADDRESS,
});
const guest = clientOf((path, init) => server.fetch(path, init));
const skip = (ms: number): void => void vi.setSystemTime(Date.now() + ms);
const signInFrom = (address: string, email: string, password: string): Promise<Response> =>
  guest.send('signIn', { email, password }, {}, { 'x-forwarded-for': address });

afterEach(() => void vi.useRealTimers());

test('case and stray spaces in an address make no difference', async () => {
  const user = await signUp(server.fetch, ' Meera.Bai@Example.ORG ');
  expect(user.email).toBe('meera.bai@example.org');
  expect((await signIn(server.fetch, 'MEERA.BAI@ example.org\u00a0')).id).toBe(user.id);
  expect(await guest.refusal('signUp', { email: 'meera.bai@EXAMPLE.org', password: PASSWORD })).toEqual({
    status: 409,
    code: 'email_taken',
    field: 'email',
  });
});

test('of two sign-ups at once with one address, one succeeds and can sign in', async () => {
  const credentials = { email: 'twice@example.org', password: 'राम राम सीता राम' };
  const replies = await Promise.all([guest.send('signUp', credentials), guest.send('signUp', credentials)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await guest.call('signIn', credentials)).user.email).toBe(credentials.email);
});

test.each([
  ['meera', PASSWORD, 'invalid_email', 'email'],
  ['meera@example.org', 'short', 'password_too_short', 'password'],
  ['meera@example.org', 'x'.repeat(129), 'password_too_long', 'password'],
])('sign-up names the field that it refuses: %s, case %#', async (email, password, code, field) => {
  expect(await guest.refusal('signUp', { email, password })).toEqual({ status: 422, code, field });
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await signUp(server.fetch);
  const refused = { status: 403, code: 'wrong_credentials' };
  expect(await guest.refusal('signIn', { email, password: 'wrong password' })).toEqual(refused);
  expect(await guest.refusal('signIn', { email: 'nobody@example.org', password: PASSWORD })).toEqual(refused);
});

test('signing out ends one token and forgets only its device', async () => {
  const phone = await signUp(server.fetch);
  const tablet = await signIn(server.fetch, phone.email);
  await phone.call('putDeviceToken', { token: 'phone', platform: 'android' });
  await tablet.call('putDeviceToken', { token: 'tablet', platform: 'ios' });
  await phone.call('signOut');

  expect((await phone.refusal('getAccount')).status).toBe(401);
  expect((await tablet.call('getAccount')).user.id).toBe(phone.id);
  expect(await server.db.select().from(deviceToken)).toMatchObject([{ token: 'tablet' }]);
});

test('a token lasts for years while it is used, and ends after a year unused', async () => {
  const user = await signUp(server.fetch);
  for (let visit = 0; visit < 6; visit++) {
    skip(300 * DAY_MS);
    expect((await user.send('getAccount')).status).toBe(200);
  }
  skip(366 * DAY_MS);
  expect((await user.send('getAccount')).status).toBe(401);
});

test('what the database holds is not a usable token', async () => {
  await signUp(server.fetch);
  const [session] = await server.db.select().from(authSession);
  expect((await clientOf(server.fetch, session?.token).refusal('getAccount')).status).toBe(401);
});

test('guesses are stopped for a while, without locking out the owner elsewhere', async () => {
  const { email } = await signUp(server.fetch);
  // What the caller puts before the proxy's own entry changes nothing.
  const guesses = Array.from({ length: LIMITS.signInAttempts + 3 }, (_, n) =>
    signInFrom(`198.51.100.${n}, 192.0.2.1`, email, 'guess'),
  );
  expect((await Promise.all(guesses)).filter(({ status }) => status === 403)).toHaveLength(
    LIMITS.signInAttempts,
  );

  const blocked = await signInFrom('192.0.2.1', email, PASSWORD);
  expect(await blocked.json()).toEqual({ error: { code: 'too_many_attempts' } });
  expect(Number(blocked.headers.get('retry-after'))).toBeGreaterThan(13 * 60);
  expect((await signInFrom('192.0.2.2', email, PASSWORD)).status).toBe(200);
});

test('the limit ends with its window', async () => {
  const { email } = await signUp(server.fetch);
  await Promise.all(
    Array.from({ length: LIMITS.signInAttempts }, () => signInFrom('192.0.2.1', email, 'guess')),
  );
  expect((await signInFrom('192.0.2.1', email, PASSWORD)).status).toBe(429);
  skip(LIMITS.attemptWindowMinutes * MINUTE_MS);
  expect((await signInFrom('192.0.2.1', email, PASSWORD)).status).toBe(200);
});

test('one address cannot try many accounts', async () => {
  const tries = Array.from({ length: PER_ADDRESS + 1 }, (_, n) =>
    signInFrom('192.0.2.1', `${n}@example.org`, 'guess'),
  );
  expect((await Promise.all(tries)).filter(({ status }) => status === 429)).toHaveLength(1);
});

test('deleting the account takes the password, and leaves no row of it in any table', async () => {
  const user = await signUp(server.fetch);
  const sankalp = aSankalp();
  await fillAccount(user, sankalp, manyRecitations(sankalp, 2));
  const owned = await rowsOf<{ name: string }>(
    server.db,
    sql`SELECT table_name AS name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'user_id'`,
  );
  expect(Object.keys(await rowsMentioning(server.db, user.id)).sort()).toEqual(
    ['auth_user', ...owned.map(({ name }) => name)].sort(),
  );

  expect(await user.refusal('deleteAccount', { password: 'wrong' })).toEqual({
    status: 403,
    code: 'wrong_credentials',
    field: 'password',
  });
  await user.call('deleteAccount', { password: PASSWORD });
  expect(await rowsMentioning(server.db, user.id)).toEqual({});
  expect((await server.db.select().from(authAttempt)).filter(({ email }) => email !== '')).toEqual([]);
  expect((await user.refusal('getAccount')).status).toBe(401);
  expect((await signUp(server.fetch, user.email)).id).not.toBe(user.id);
});
