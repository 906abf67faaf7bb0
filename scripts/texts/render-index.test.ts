import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { readTexts } from './read-texts';
import { renderIndex } from './render-index';

const FOLDER = 'content/texts';

describe('the shipped texts', () => {
  const { texts, problems } = readTexts(FOLDER);

  it('are all valid', () => {
    expect(problems).toEqual([]);
  });

  it('have an up-to-date catalogue and loader', async () => {
    const generated = await renderIndex(FOLDER, texts);
    const stale = generated.filter(({ path, source }) => readFileSync(path, 'utf8') !== source);
    expect(
      stale.map(({ path }) => path),
      'run `npm run texts`',
    ).toEqual([]);
  });
});
