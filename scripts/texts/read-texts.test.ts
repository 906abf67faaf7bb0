import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';

import { readTexts } from './read-texts';

const name = { en: 'Rama', hi: 'राम' };
const header = {
  category: 'paath',
  title: name,
  author: name,
  deity: name,
  picture: 'rama-sita',
  language: 'sa',
};
const line = { devanagari: 'जय राम', meaning: { en: 'Victory to Rama.', hi: 'राम की जय हो।' } };
const chapter = { title: name, lines: [line, line] };
const mantra = { ...header, id: 'japa', category: 'mantra', lines: [line] };

/** Reads a folder that holds these files. A string is written as it is. */
function read(files: Record<string, unknown>): ReturnType<typeof readTexts> {
  const folder = mkdtempSync(join(tmpdir(), 'texts-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), typeof content === 'string' ? content : JSON.stringify(content));
  }
  return readTexts(folder);
}

describe('readTexts', () => {
  it('lists a short text as one chapter, and a paath by its chapters', () => {
    const { texts, problems } = read({
      'gita/text.json': { ...header, id: 'gita' },
      'gita/01.json': chapter,
      'gita/02.json': chapter,
      'japa.json': mantra,
    });
    expect(problems).toEqual([]);
    expect(texts.map(({ entry }) => [entry.id, entry.chapters.length, entry.lineCount])).toEqual([
      ['japa', 1, 1],
      ['gita', 2, 4],
    ]);
  });

  it('keeps the sound chapters of an unfinished paath and names the first gap', () => {
    const { texts, problems } = read({
      'gita/text.json': { ...header, id: 'gita' },
      'gita/01.json': chapter,
      'gita/02.json': '{ "title": ',
      'gita/03.json': chapter,
    });
    expect(texts[0]?.files.map(({ number }) => number)).toEqual([1, 3]);
    expect(problems).toEqual([expect.stringContaining('gita/02.json'), 'gita: chapter 2 is missing']);
  });

  it('leaves out a paath that has no chapter yet', () => {
    expect(read({ 'gita/text.json': { ...header, id: 'gita' } })).toEqual({
      texts: [],
      problems: ['gita: chapter 1 is missing'],
    });
  });

  it.each([
    ['a verse number', { ...line, devanagari: 'जय राम ॥१॥' }, 'lines.0.devanagari'],
    ['a Latin letter in the verse', { ...line, devanagari: 'जय राm' }, 'lines.0.devanagari'],
    ['a missing Hindi meaning', { ...line, meaning: { en: 'Victory.' } }, 'lines.0.meaning.hi'],
    ['diacritics in a transliteration', { ...line, translit: 'Jaya Rāma' }, 'lines.0.translit'],
    ['a misspelt field', { ...line, transilt: 'Jaya Rama' }, 'transilt'],
  ])('refuses %s and says where it is', (_, faulty, where) => {
    expect(read({ 'japa.json': { ...mantra, lines: [faulty] } })).toEqual({
      texts: [],
      problems: [expect.stringContaining(where)],
    });
  });

  it('accepts meanings in further languages', () => {
    const lines = [{ ...line, meaning: { ...line.meaning, mr: 'रामाचा जय असो.' } }];
    expect(read({ 'japa.json': { ...mantra, lines } }).problems).toEqual([]);
  });

  it('refuses an id that differs from the name of its file', () => {
    expect(read({ 'other.json': mantra }).problems).toEqual(['other.json: id must be "other"']);
  });
});
