import { and, eq, gt } from 'drizzle-orm';
import { catalogue } from '@/content/texts';
import type { PublishedChapter, PublishedText, ReplyOf } from '@/lib/contract';
import {
  catalogueEntry,
  chapterSchema,
  textHeaderSchema,
  textLineSchema,
  type NumberedChapter,
  type TextHeader,
} from '@/lib/library';
import { libraryText, textChapter, textLine } from '../../db/schema';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { editedIf, ifSound, withdrawnIds } from './rows';

const chapterTitleSchema = chapterSchema.pick({ title: true });

/** The chapters that have a sound line, in order. */
async function readChapters(
  { db, log }: Services,
  text: TextHeader,
  only?: number,
): Promise<NumberedChapter[]> {
  const titles = await db.select().from(textChapter).where(eq(textChapter.textId, text.id));
  const rows = await db
    .select()
    .from(textLine)
    .where(
      and(
        eq(textLine.textId, text.id),
        only === undefined ? gt(textLine.chapter, 0) : eq(textLine.chapter, only),
      ),
    )
    .orderBy(textLine.chapter, textLine.line);

  const titleOf = (number: number): TextHeader['title'] => {
    const row = titles.find(({ chapter }) => chapter === number);
    const [own] = row
      ? ifSound(chapterTitleSchema, { title: row.title }, `text_chapter ${text.id} ${number}`, log)
      : [];
    return (own ?? text).title;
  };
  const chapters = new Map<number, NumberedChapter>();
  for (const { textId, chapter: number, line, ...fields } of rows) {
    const chapter = chapters.get(number) ?? { number, title: titleOf(number), lines: [] };
    chapter.lines.push(...ifSound(textLineSchema, fields, `text_line ${textId} ${number} ${line}`, log));
    chapters.set(number, chapter);
  }
  return [...chapters.values()].filter(({ lines }) => lines.length > 0);
}

async function summarise(
  services: Services,
  { revision, ...row }: typeof libraryText.$inferSelect,
): Promise<PublishedText[]> {
  // An untouched text is the shipped one, whose summary saves reading thousands of lines.
  const shipped = revision === 0 && catalogue.find(({ id }) => id === row.id);
  if (shipped) return [{ ...shipped, revision }];

  const [header] = ifSound(textHeaderSchema, row, `library_text ${row.id}`, services.log);
  if (!header) return [];
  const entry = catalogueEntry(header, await readChapters(services, header));
  if (!entry)
    services.log({ event: 'row_skipped', row: `library_text ${row.id}`, problems: ['it has no line'] });
  return entry ? [{ ...entry, revision }] : [];
}

export async function listTexts(services: Services, editedOnly: boolean): Promise<ReplyOf<'listTexts'>> {
  const rows = await services.db
    .select()
    .from(libraryText)
    .where(editedIf(editedOnly, libraryText))
    .orderBy(libraryText.id);
  const texts: PublishedText[] = [];
  for (const row of rows) texts.push(...(await summarise(services, row)));
  return { texts, withdrawn: await withdrawnIds(services.db, libraryText) };
}

export async function getChapter(
  services: Services,
  textId: string,
  number: number,
): Promise<PublishedChapter> {
  // The revision is read before the lines, so an edit between the two makes the app fetch again, never stop short.
  const [row] = await services.db.select().from(libraryText).where(eq(libraryText.id, textId));
  if (!row) throw new Refusal('not_found');
  const { revision, ...fields } = row;
  const [header] = ifSound(textHeaderSchema, fields, `library_text ${textId}`, services.log);
  const [chapter] = header ? await readChapters(services, header, number) : [];
  if (!chapter) throw new Refusal('not_found');
  return { title: chapter.title, lines: chapter.lines, revision };
}
