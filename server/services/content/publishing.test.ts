import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { clientOf, fetchFrom, type Client } from '../../testing/client';
import { createScratchPostgres, TEST_DATABASE_URL } from '../../testing/scratch-postgres';
import { runPanchang, startServeProcess } from '../../testing/serve-process';

const examples = [...readFileSync('docs/publishing.md', 'utf8').matchAll(/```sql\n([^`]+)```/g)].map(
  ([, statements]) => statements!,
);
const EDITED = { edited: true };
const hasPsql = spawnSync('psql', ['--version']).status === 0;

async function thirdMeaning(guest: Client): Promise<string | undefined> {
  const { chapter } = await guest.call('getChapter', undefined, { textId: 'hanuman-chalisa', chapter: 1 });
  return chapter.lines[2]?.meaning.en;
}

test.runIf(hasPsql)(
  "the editors' guide works as written, through the console command",
  { timeout: 300_000 },
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'panchang-data-'));
    const postgres = TEST_DATABASE_URL ? await createScratchPostgres() : undefined;
    const environment = { DATABASE_URL: postgres?.url };
    let server = await startServeProcess(folder, environment);
    onTestFinished(async () => {
      await server.stop('SIGKILL');
      await postgres?.drop();
      rmSync(folder, { recursive: true });
    });
    const guest = clientOf((path, init) => fetchFrom(server.url)(path, init));
    async function publish(statements: string[]): Promise<void> {
      const psqlArguments = ['-X', ...statements.flatMap((statement) => ['-c', statement])];
      const result = await runPanchang(['console', '--data', folder, ...psqlArguments], environment);
      expect(result).toMatchObject({ status: 0, stderr: '', stdout: expect.not.stringMatching(/ 0$/m) });
    }

    const shippedMeaning = await thirdMeaning(guest);
    await publish(examples.slice(0, -1));
    expect(await thirdMeaning(guest)).toBe('Victory to Hanuman, ocean of wisdom and virtue.');
    expect((await guest.call('listTexts', undefined, EDITED)).texts).toMatchObject([
      { id: 'asato-ma', lineCount: 1 },
      { id: 'hanuman-chalisa' },
    ]);
    expect(await guest.call('listFestivals', undefined, EDITED)).toMatchObject({
      festivals: [
        { artworkUrl: 'https://example.org/artwork/diwali.webp' },
        { id: 'temple-anniversary', rule: { day: { both: 'second' } } },
      ],
      withdrawn: ['onam'],
    });
    expect((await guest.call('listEclipses', undefined, EDITED)).eclipses).toMatchObject([
      { type: 'annular' },
    ]);
    expect((await guest.call('listSponsors')).sponsors).toMatchObject([{ id: 'gaushala' }]);

    await server.stop('SIGTERM');
    await publish(examples.slice(-1));
    server = await startServeProcess(folder, environment);
    expect(await thirdMeaning(guest)).toBe(shippedMeaning);
    expect((await guest.call('listTexts', undefined, EDITED)).texts).toMatchObject([{ id: 'asato-ma' }]);
  },
);
