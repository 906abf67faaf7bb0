import { existsSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { festivalSchema } from '@/lib/festivals';
import artwork from '../artwork.json';
import descriptions from './descriptions.json';
import rules from './rules.json';

const described: Record<string, unknown> = descriptions;
const rows = rules.map((row) => festivalSchema.parse({ ...row, description: described[row.id] }));
const ids = rows.map(({ id }) => id);
const texts = new URL('../texts/', import.meta.url);

describe('bundled festivals', () => {
  it('are 88 different observances, each described', () => {
    expect(new Set(ids).size).toBe(88);
    expect(Object.keys(descriptions)).toEqual(ids);
  });

  it('keep Hindi in Devanagari and English out of it', () => {
    const pairs = rows.flatMap(({ name, description, ownNames }) => [
      name,
      description!.meaning,
      description!.practice,
      ...Object.values(description!.ownMeanings ?? {}),
      ...(typeof ownNames === 'string' ? [] : Object.values(ownNames ?? {})),
    ]);
    expect(pairs.filter(({ en, hi }) => /[\u0900-\u097f]/.test(en) || /[a-z]/i.test(hi))).toEqual([]);
  });

  it('refer only to rows, pictures and texts that exist', () => {
    const hasText = (id: string): boolean =>
      [`${id}.json`, id].some((name) => existsSync(new URL(name, texts)));
    expect(rows.flatMap(({ hides }) => hides ?? []).filter((id) => !ids.includes(id))).toEqual([]);
    expect(rows.map(({ picture }) => picture).filter((id) => !(id in artwork))).toEqual([]);
    expect(rows.flatMap(({ textId }) => textId ?? []).filter((id) => !hasText(id))).toEqual([]);
  });

  it('give each Ekadashi a meaning of its own', () => {
    const { ownNames, description } = rows.find(({ id }) => id === 'ekadashi')!;
    expect(Object.keys(description!.ownMeanings!)).toEqual(Object.keys(ownNames!));
  });

  it.each([
    ['ekadashi', 26],
    ['sankranti', 12],
  ])('give each %s a name of its own', (id, count) => {
    const names = Object.values(rows.find((row) => row.id === id)?.ownNames ?? {}) as { en: string }[];
    expect(new Set(names.map(({ en }) => en)).size).toBe(count);
  });
});
