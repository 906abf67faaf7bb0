// Usage: npm run artwork -- [id…] [--sheet /tmp/sheet.png]. Without ids it redraws every picture.
import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { writeAssetIndex } from './asset-index';
import { ASSETS_FOLDER, pictureIds } from './catalogue';
import { writeContactSheet } from './contact-sheet';
import { renderMaster, writeAssets } from './render';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { sheet: { type: 'string' } },
    allowPositionals: true,
  });
  const known = pictureIds();
  const unknown = positionals.filter((id) => !known.includes(id));
  if (unknown.length)
    throw new Error(`No picture named ${unknown.join(', ')}. Choose from: ${known.join(', ')}`);

  mkdirSync(ASSETS_FOLDER, { recursive: true });
  const masters: Buffer[] = [];
  for (const id of positionals.length ? positionals : known) {
    const master = await renderMaster(id);
    console.log(`${id} ${Math.round((await writeAssets(id, master)) / 1000)} KB`);
    masters.push(master);
  }
  writeAssetIndex();
  if (values.sheet) await writeContactSheet(masters, values.sheet);
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
