import { keyedBy, meaningsOf, searchItems } from '@/lib/search';
import type { CatalogueEntry } from './schema';
import { translitOf } from './transliterate';

const titleKey = keyedBy<CatalogueEntry>(({ title }) => [title.en, title.hi]);
const wholeKey = keyedBy<CatalogueEntry>(({ title, deity, author, firstLine, language, category }) => [
  category,
  ...[title, deity, author].flatMap(({ en, hi }) => [en, hi]),
  firstLine.devanagari,
  translitOf(firstLine, language),
]);

/** Does the slow part of a first search, ahead of the first letter. */
export function prepareTextSearch(entries: readonly CatalogueEntry[]): void {
  for (const key of [titleKey, wholeKey]) entries.forEach(key);
}

/** Texts whose title matches, then those found by kind, deity, author or first line. Blank input keeps them all. */
export function searchTexts(entries: readonly CatalogueEntry[], typed: string): CatalogueEntry[] {
  const by = (key: typeof titleKey): CatalogueEntry[] =>
    meaningsOf(typed).flatMap((words) => searchItems(entries, words, key));
  return [...new Set([...by(titleKey), ...by(wholeKey)])];
}
