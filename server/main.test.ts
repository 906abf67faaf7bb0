import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import type { Recitation } from '@/lib/contract';
import { aSankalp } from '@/lib/sankalp/testing/builders';
import { clientOf, fetchFrom, signUp, type Client } from './testing/client';
import { aBatch, manyRecitations, totalOf } from './testing/rows';
import {
  createScratchPostgres,
  runSql,
  TEST_DATABASE_URL,
  type ScratchPostgres,
} from './testing/scratch-postgres';
import { runPanchang, startServeProcess, type ServeProcess } from './testing/serve-process';

const sankalp = aSankalp();
const BATCH = 50;
let folder: string;
let postgres: ScratchPostgres | undefined;

async function serve(): Promise<ServeProcess> {
  const server = await startServeProcess(folder, { DATABASE_URL: postgres?.url });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'panchang-data-'));
  postgres = TEST_DATABASE_URL ? await createScratchPostgres() : undefined;
});
afterEach(async () => {
  await postgres?.drop();
  rmSync(folder, { recursive: true });
});

/** Posts from four devices until the server goes away, and returns the batches that got no reply. */
function keepPosting(client: Client, acknowledged: Recitation[][]): Promise<Recitation[][]> {
  const device = async (): Promise<Recitation[]> => {
    for (;;) {
      const batch = manyRecitations(sankalp, BATCH);
      const response = await client.send('postRecitations', aBatch(batch)).catch(() => null);
      if (!response) return batch;
      expect(response.status).toBe(200);
      acknowledged.push(batch);
    }
  };
  return Promise.all([device(), device(), device(), device()]);
}

test(
  'a server that is killed, or told to stop, in the middle of writes loses and doubles nothing',
  { timeout: 300_000 },
  async () => {
    let server = await serve();
    const user = await signUp((path, init) => fetch(server.url + path, init));
    await user.call('putSankalp', sankalp);
    let total = 0;

    for (const [signal, status] of [
      ['SIGKILL', null],
      ['SIGKILL', null],
      ['SIGTERM', 0],
    ] as const) {
      const acknowledged: Recitation[][] = [];
      const posting = keepPosting(user, acknowledged);
      await vi.waitUntil(() => acknowledged.length >= 20, { timeout: 60_000 });
      expect(await server.stop(signal)).toBe(status);
      const unanswered = await posting;

      server = await serve();
      for (const batch of acknowledged) {
        const { recitations } = await user.call('postRecitations', aBatch(batch));
        expect(recitations.filter((result) => result.status !== 'duplicate')).toEqual([]);
      }
      total += (acknowledged.length + unanswered.length) * BATCH;
      expect(totalOf((await user.call('postRecitations', aBatch(unanswered.flat()))).tallies)).toBe(total);
    }
  },
);

test.skipIf(TEST_DATABASE_URL)('the data folder is private and takes one server at a time', async () => {
  const server = await serve();
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect(statSync(folder).mode & 0o777).toBe(0o700);
  expect(statSync(join(folder, 'auth-secret')).mode & 0o777).toBe(0o600);
  expect(readFileSync(join(folder, 'auth-secret'), 'utf8').length).toBeGreaterThanOrEqual(32);

  expect(await runPanchang(['serve', '--port', '0', '--data', folder])).toMatchObject({
    status: 1,
    stderr: `panchang: ${folder} is in use by another panchang process\n`,
  });
  expect(await clientOf(fetchFrom(server.url)).call('getHealth')).toEqual({ status: 'ok' });
});

test.runIf(TEST_DATABASE_URL)(
  'servers that start together on one PostgreSQL share tokens and counts',
  async () => {
    const [first, second] = await Promise.all([serve(), serve()]);
    const here = await signUp(fetchFrom(first.url));
    const there = clientOf(fetchFrom(second.url), here.authToken);
    await there.call('putSankalp', sankalp);

    const batches = Array.from({ length: 10 }, () => aBatch(manyRecitations(sankalp, BATCH)));
    await Promise.all(
      batches.flatMap((batch) => [here.call('postRecitations', batch), there.call('postRecitations', batch)]),
    );
    expect(totalOf((await there.call('postRecitations', aBatch())).tallies)).toBe(10 * BATCH);
  },
);

test.runIf(TEST_DATABASE_URL)(
  'the server outlives a loss of its database, and says so meanwhile',
  async () => {
    const user = await signUp(fetchFrom((await serve()).url));
    const name = new URL(postgres!.url).pathname.slice(1);
    await runSql(TEST_DATABASE_URL!, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await runSql(
      TEST_DATABASE_URL!,
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
    );
    expect((await user.refusal('getHealth')).status).toBe(503);
    expect((await user.refusal('getAccount')).status).toBe(500);

    await runSql(TEST_DATABASE_URL!, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    expect((await user.call('getAccount')).user.id).toBe(user.id);
  },
);

test.runIf(TEST_DATABASE_URL)('a taken port and a database that refuses are each explained', async () => {
  const { port } = new URL((await serve()).url);
  const failure = async (): Promise<string> =>
    (await runPanchang(['serve', '--port', port, '--data', folder], { DATABASE_URL: postgres!.url })).stderr;
  expect(await failure()).toContain(`port ${port} is in use`);

  const name = new URL(postgres!.url).pathname.slice(1);
  await runSql(TEST_DATABASE_URL!, `ALTER DATABASE ${name} SET default_transaction_read_only = on`);
  expect(await failure()).toMatch(/cannot use the database at DATABASE_URL: .*read-only transaction/);
});

test.each([
  [['--port', '70000'], {}, /^panchang: .*from 0 to 65535\.\n$/],
  [['--web', 'docs'], {}, /^panchang: .*docs holds no index\.html\n$/],
  [[], { AUTH_SECRET: 'short' }, /^panchang: AUTH_SECRET must have at least 32 characters\n$/],
])('serve %j with %j fails in one line', async (args, environment, message) => {
  expect(await runPanchang(['serve', '--data', folder, ...args], environment)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(message),
  });
});
