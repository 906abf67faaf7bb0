import { catalogue, loadChapter } from '@/content/texts';
import { type CatalogueEntry, type TextHeader, type TextLine, translitOf } from '@/lib/library';
import { columns, type Format } from './output';
import { findNamed } from './typed-name';

type PrintedLine = TextLine & { chapter: number; translit: string };
type WholeText = TextHeader & { lines: PrintedLine[] };

/** A text with the lines of all its chapters, in order. */
export async function loadWholeText(typed: string): Promise<WholeText> {
  const entry = findNamed(catalogue, typed, 'text', ({ title }) => title);
  const { id, category, title, author, deity, picture, language } = entry;
  const lines: PrintedLine[] = [];
  for (const { number } of entry.chapters) {
    for (const line of (await loadChapter(id, number))?.lines ?? []) {
      lines.push({ chapter: number, ...line, translit: translitOf(line, language) });
    }
  }
  return { id, category, title, author, deity, picture, language, lines };
}

export function catalogueTable(entries: CatalogueEntry[]): string {
  return columns(
    entries.map(({ id, category, lineCount, title }) => [
      id,
      category,
      lineCount === 1 ? '1 line' : `${lineCount} lines`,
      title.en,
    ]),
  );
}

export const textFormat: Format<WholeText> = {
  json: (text) => text,
  text: ({ title, author, lines }) =>
    [
      `${title.hi}\n${title.en} (${author.en})`,
      ...lines.map(({ devanagari, translit, meaning }) =>
        [devanagari, translit, meaning.en, meaning.hi].join('\n'),
      ),
    ].join('\n\n'),
};
