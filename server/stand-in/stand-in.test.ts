import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { clientOf, fetchFrom, signUp, type Account } from '../testing/client';
import { aProfile } from '../testing/rows';
import { startStandIn, type StandIn } from '.';

let standIn: StandIn;
let user: Account;

beforeAll(async () => void (standIn = await startStandIn()));
beforeEach(async () => {
  await standIn.reset();
  user = await signUp(fetchFrom(standIn.url));
});
afterAll(() => standIn.close());

test('a dropped request does no work, and a lost reply does', async () => {
  standIn.setFaults({ failure: 'network', times: 1 });
  await expect(user.call('putProfile', aProfile())).rejects.toThrow('fetch failed');
  expect(await user.call('getProfile')).toEqual({ profile: null });

  standIn.setFaults({ loseReply: true, only: ['putProfile'] });
  await expect(user.call('putProfile', aProfile())).rejects.toThrow('fetch failed');
  expect(await user.call('getProfile')).toEqual({ profile: aProfile() });
  expect(standIn.requests.slice(-2)).toEqual([
    { route: 'putProfile', status: null, body: aProfile() },
    { route: 'getProfile', status: 200, body: undefined },
  ]);
});

test('the 401 switch spares public routes and the token itself', async () => {
  standIn.setFaults({ unauthorized: true, times: 1 });
  expect(await user.call('getHealth')).toEqual({ status: 'ok' });
  expect((await user.refusal('getProfile')).status).toBe(401);
  expect((await user.send('getProfile')).status).toBe(200);
});

test('a failure can come after a delay', async () => {
  standIn.setFaults({ delayMs: 200, failure: 'unavailable' });
  const start = performance.now();
  expect((await user.refusal('getHealth')).status).toBe(503);
  expect(performance.now() - start).toBeGreaterThan(190);
});

test('reset removes users, edits and faults', async () => {
  await standIn.db.execute(sql`DELETE FROM festival WHERE id = 'holi'`);
  standIn.setFaults({ failure: 'server_error' });
  await standIn.reset();
  expect((await user.refusal('getAccount')).status).toBe(401);
  expect(await clientOf(standIn.fetch).call('listFestivals', undefined, { edited: true })).toEqual({
    festivals: [],
    withdrawn: [],
  });
});
