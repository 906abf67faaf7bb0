// Small helpers for numbers, lists and markup.

/** SVG text, or nested lists of it; anything falsy draws nothing. */
export type Markup = string | false | null | undefined | readonly Markup[];

/** Rounds to one decimal, the precision of the output. */
export const round = (value: number): number => +value.toFixed(1);

export const lerp = (a: number, b: number, t: number): number => a + (b - a) * t;

export const join = (...parts: Markup[]): string =>
  parts.map((part) => (typeof part === 'string' ? part : part ? join(...part) : '')).join('');

/** Calls make(index, t) count times, with t running from 0 to 1. */
export const times = <T>(count: number, make: (index: number, t: number) => T): T[] =>
  Array.from({ length: count }, (_, i) => make(i, count > 1 ? i / (count - 1) : 0));

/** The item at an index that wraps round both ends, so -1 is the last. */
export function nth<T>(list: readonly T[], index: number): T {
  const item = list.at(index % list.length);
  if (item === undefined) throw new Error('Broken geometry: a path or list is empty');
  return item;
}
