import type { CatalogueEntry, Chapter, TextHeader } from './schema';

export type NumberedChapter = Chapter & { number: number };

/** Summarises a text, given its chapters in order. A text without a line has no entry. */
export function catalogueEntry(header: TextHeader, chapters: NumberedChapter[]): CatalogueEntry | null {
  const [first, ...next] = chapters[0]?.lines.slice(0, 3) ?? [];
  if (!first) return null;
  const { devanagari, translit, language } = first;
  return {
    ...header,
    lineCount: chapters.reduce((count, { lines }) => count + lines.length, 0),
    firstLine: { devanagari, ...(translit && { translit }), ...(language && { language }) },
    nextRows: next.map((line) => line.devanagari.replace(/\n[^]*/, '')),
    chapters: chapters.map(({ number, title, lines }) => ({ number, title, lineCount: lines.length })),
  };
}
