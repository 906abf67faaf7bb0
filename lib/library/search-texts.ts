import { keyedBy, meaningsOf, nearItems, searchItems } from '@/lib/search';
import type { CatalogueEntry } from './schema';
import { translitOf } from './transliterate';

const titleKey = keyedBy<CatalogueEntry>(({ title }) => [title.en, title.hi]);
const wholeKey = keyedBy<CatalogueEntry>(({ title, deity, author, firstLine, language, category }) => [
  category,
  ...[title, deity, author].flatMap(({ en, hi }) => [en, hi]),
  firstLine.devanagari,
  translitOf(firstLine, language),
]);
const nextRowsKey = keyedBy<CatalogueEntry>(({ nextRows }) => nextRows);

/** Does the slow part of a first search, ahead of the first letter. */
export function prepareTextSearch(entries: readonly CatalogueEntry[]): void {
  for (const key of [titleKey, wholeKey]) entries.forEach(key);
}

/**
 * Texts whose title matches, then those found by kind, deity, author or first line. Failing those, the ones found
 * by a misspelt title or by the next lines. Blank input keeps them all.
 */
export function searchTexts(entries: readonly CatalogueEntry[], typed: string): CatalogueEntry[] {
  const by = (search: typeof searchItems, ...keys: (typeof titleKey)[]): CatalogueEntry[] => [
    ...new Set(keys.flatMap((key) => meaningsOf(typed).flatMap((words) => search(entries, words, key)))),
  ];
  const found = by(searchItems, titleKey, wholeKey);
  if (found.length > 0) return found;
  return [...new Set([...by(nearItems, titleKey), ...by(searchItems, nextRowsKey)])];
}
