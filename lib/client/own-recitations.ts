import type { Recitation } from '@/lib/contract';
import type { CountItem } from './stored-format';

/** How many sent recitations the ledger keeps whole, so that Undo outlives a restart: one mala. */
export const UNDO_DEPTH = 108;

/** `earlier` and the recitations among `items`, less those that `items` undo. */
export function standingRecitations(
  earlier: readonly Recitation[],
  items: readonly CountItem[],
): Recitation[] {
  const undone = new Set(items.filter(({ kind }) => kind === 'undo').map(({ value }) => value.id));
  const all = earlier.concat(items.map(({ value }) => value));
  return undone.size === 0 ? all : all.filter(({ id }) => !undone.has(id));
}

/** Storage lists the queue in no fixed order. */
export function oldestFirst(recitations: readonly Recitation[]): Recitation[] {
  return [...recitations].sort(
    (a, b) => Number(a.completedAt > b.completedAt) - Number(a.completedAt < b.completedAt),
  );
}
