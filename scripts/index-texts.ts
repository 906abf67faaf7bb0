// `npm run texts`: validates content/texts, then regenerates its catalogue and its loader.
import { writeFileSync } from 'node:fs';

import { readTexts } from './texts/read-texts';
import { renderIndex } from './texts/render-index';

const FOLDER = 'content/texts';

async function indexTexts(): Promise<void> {
  const { texts, problems } = readTexts(FOLDER);
  for (const { path, source } of await renderIndex(FOLDER, texts)) writeFileSync(path, source);
  for (const problem of problems) console.error(problem);
  const lines = texts.reduce((count, { entry }) => count + entry.lineCount, 0);
  console.log(`${texts.length} texts, ${lines} lines, ${problems.length} problems`);
  if (problems.length > 0) process.exitCode = 1;
}

void indexTexts();
