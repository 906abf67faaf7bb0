import type { CatalogueEntry, TextCategory } from '@/lib/library';

export type CategoryChoice = TextCategory | 'all';

export function inCategory(
  entries: readonly CatalogueEntry[],
  choice: CategoryChoice,
): readonly CatalogueEntry[] {
  return choice === 'all' ? entries : entries.filter(({ category }) => category === choice);
}
