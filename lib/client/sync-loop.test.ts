import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSyncLoop } from './sync-loop';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function loopThatFails(failures: number) {
  const tries: { seconds: number; pull: boolean }[] = [];
  const phases: string[] = [];
  const loop = createSyncLoop(
    async (pull) => {
      if (tries.push({ seconds: Date.now() / 1000, pull }) <= failures) throw new Error('offline');
    },
    (phase) => phases.push(phase),
  );
  return { loop, tries, phases };
}

test('waits twice as long after each failure, up to five minutes, and keeps the wish to pull', async () => {
  const { loop, tries, phases } = loopThatFails(10);
  await loop.now({ pull: true });
  await vi.runAllTimersAsync();
  expect(tries.slice(1).map(({ seconds }, index) => seconds - tries[index]!.seconds)).toEqual([
    2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
  ]);
  expect(tries.every(({ pull }) => pull)).toBe(true);
  expect(phases.slice(-3)).toEqual(['waiting', 'syncing', 'idle']);
});

test('quick taps share one request', async () => {
  const { loop, tries } = loopThatFails(0);
  for (let tap = 0; tap < 10; tap++) {
    loop.soon();
    await vi.advanceTimersByTimeAsync(100);
  }
  await vi.runAllTimersAsync();
  expect(tries).toEqual([{ seconds: 1.5, pull: false }]);
});

test('steady reading costs three requests a minute, and a prompt change does not wait for it', async () => {
  const { loop, tries } = loopThatFails(0);
  for (let line = 0; line < 32; line++) {
    loop.soon('unhurried');
    await vi.advanceTimersByTimeAsync(2000);
  }
  loop.soon();
  loop.soon('unhurried');
  await vi.runAllTimersAsync();
  expect(tries.map(({ seconds }) => seconds)).toEqual([20, 40, 60, 65.5]);
});

test('a tap does not cut a backoff short, but reconnecting does', async () => {
  const { loop, tries } = loopThatFails(9);
  await loop.now({ pull: false });
  await vi.advanceTimersByTimeAsync(7000);
  loop.soon();
  await vi.advanceTimersByTimeAsync(3000);
  await loop.now({ pull: false });
  expect(tries.map(({ seconds }) => seconds)).toEqual([0, 2, 6, 10]);
});

test('nothing runs once it is stopped', async () => {
  const { loop, tries } = loopThatFails(9);
  await loop.now({ pull: false });
  loop.stop();
  loop.soon();
  await loop.now({ pull: false });
  await vi.runAllTimersAsync();
  expect(tries).toHaveLength(1);
});
