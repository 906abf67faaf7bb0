import type { Snapshot } from './snapshot';
import type { Refusals } from './stored-format';
import type { Writes } from './user-store';

/** The write that notes new refusals, and forgets those of `cleared` items and of items that are gone. */
export function notingRefusals(
  snapshot: Snapshot,
  added: Refusals,
  cleared: readonly string[] = [],
): Writes['set'] {
  const all = Object.entries({ ...snapshot.refusals, ...added });
  if (all.length === 0) return {};
  const gone = new Set(cleared);
  return { refusals: Object.fromEntries(all.filter(([name]) => snapshot.has(name) && !gone.has(name))) };
}
