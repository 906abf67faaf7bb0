/** `waiting`: the last try failed, and another is due. */
export type SyncPhase = 'idle' | 'syncing' | 'waiting';

/** `unhurried` is for what comes in a steady stream: a line read, a bead told. */
export type Pace = 'prompt' | 'unhurried';

export interface SyncLoop {
  /** Syncs now, cutting any wait short. Resolves once a try that began after this call has ended. */
  now(options: { pull: boolean }): Promise<void>;
  /** Sends after a wait, so that taps share a request. It never shortens a backoff. */
  soon(pace?: Pace): void;
  stop(): void;
}

const GATHER_MS: Record<Pace, number> = { prompt: 1500, unhurried: 20_000 };
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Doubles with each failure. The random part keeps phones from returning together after an outage. */
function backoffMs(failures: number, random: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + random / 2);
}

/** Runs `attempt` one at a time, and again with backoff for as long as it rejects. */
export function createSyncLoop(
  attempt: (pull: boolean) => Promise<void>,
  onPhase: (phase: SyncPhase) => void,
): SyncLoop {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let unhurried = false;
  let running: Promise<void> = Promise.resolve();
  let queued = false;
  let pullWanted = false;
  let failures = 0;
  let stopped = false;

  function setTimer(delay: number | null): void {
    if (timer !== null) clearTimeout(timer);
    unhurried = false;
    timer = delay === null || stopped ? null : setTimeout(() => void now({ pull: false }), delay);
  }

  async function run(): Promise<void> {
    const pull = pullWanted;
    queued = pullWanted = false;
    setTimer(null);
    if (stopped) return;
    onPhase('syncing');
    try {
      await attempt(pull);
      failures = 0;
    } catch {
      pullWanted ||= pull;
      failures += 1;
      setTimer(backoffMs(failures, Math.random()));
    }
    if (!stopped) onPhase(failures > 0 ? 'waiting' : 'idle');
  }

  function now({ pull }: { pull: boolean }): Promise<void> {
    pullWanted ||= pull;
    if (!queued) running = running.then(run);
    queued = true;
    return running;
  }

  return {
    now,
    soon(pace = 'prompt') {
      if (timer !== null && !(unhurried && pace === 'prompt')) return;
      setTimer(GATHER_MS[pace]);
      unhurried = pace === 'unhurried';
    },
    stop() {
      stopped = true;
      setTimer(null);
    },
  };
}
