import type { Tally } from '@/lib/contract';
import type { Counts } from '@/lib/sankalp';
import type { CountItem } from './stored-format';

/** By sankalp id. */
export type AllCounts = Record<string, Counts>;

/** Copies only the sessions that change, so that screens can tell an untouched sankalp by identity. */
function rewritten<Row extends Omit<Tally, 'count'>>(
  all: AllCounts,
  rows: readonly Row[],
  countOf: (row: Row, before: number) => number,
): AllCounts {
  if (rows.length === 0) return all;
  const next = { ...all };
  for (const row of rows) {
    const { sankalpId, periodKey } = row;
    const sessionId = row.sessionId ?? '';
    let counts = next[sankalpId];
    if (!counts || counts === all[sankalpId]) counts = next[sankalpId] = { ...counts };
    let periods = counts[sessionId];
    if (!periods || periods === all[sankalpId]?.[sessionId]) periods = counts[sessionId] = { ...periods };
    const count = countOf(row, periods[periodKey] ?? 0);
    if (count > 0) periods[periodKey] = count;
    else delete periods[periodKey];
  }
  return next;
}

export function withTallies(all: AllCounts, tallies: readonly Tally[]): AllCounts {
  return rewritten(all, tallies, (tally) => tally.count);
}

export function withItems(all: AllCounts, items: readonly CountItem[]): AllCounts {
  const recited = items.filter((item) => item.kind === 'recitation').map((item) => item.value);
  const undone = items
    .filter((item) => item.kind === 'undo')
    .map(({ value }) => ({ ...value, count: -value.count }));
  return rewritten(all, [...recited, ...undone], (row, before) => before + row.count);
}
