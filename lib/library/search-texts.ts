import { meaningsOf, searchItems, searchKey, type SearchKey } from '@/lib/search';
import type { CatalogueEntry } from './schema';
import { translitOf } from './transliterate';

type KeyOf = (entry: CatalogueEntry) => SearchKey;

function keyedBy(namesOf: (entry: CatalogueEntry) => string[]): KeyOf {
  const keys = new WeakMap<CatalogueEntry, SearchKey>();
  return (entry) => {
    const key = keys.get(entry) ?? searchKey(namesOf(entry));
    keys.set(entry, key);
    return key;
  };
}

const titleKey = keyedBy(({ title }) => [title.en, title.hi]);
const wholeKey = keyedBy(({ title, deity, author, firstLine, language, category }) => [
  category,
  ...[title, deity, author].flatMap(({ en, hi }) => [en, hi]),
  firstLine.devanagari,
  translitOf(firstLine, language),
]);

/** Texts whose title matches, then those found by kind, deity, author or first line. Blank input keeps them all. */
export function searchTexts(entries: readonly CatalogueEntry[], typed: string): CatalogueEntry[] {
  const by = (key: KeyOf): CatalogueEntry[] =>
    meaningsOf(typed).flatMap((words) => searchItems(entries, words, key));
  return [...new Set([...by(titleKey), ...by(wholeKey)])];
}
