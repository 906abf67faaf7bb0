// A sheet for reviewing pictures: detail size, card size on both themes, and the face and hands enlarged.
import sharp, { type OverlayOptions } from 'sharp';
import { MASTER_SCALE } from './render';

const [LIGHT, DARK] = ['#f8f6f2', '#1a1410'];
const GAP = 12;
const DETAIL = { width: 360, height: 480 };
const CARD = { width: 132, height: 176 };
/** The part of the canvas that holds faces and hands, in canvas units. */
const CROP = { left: 60, top: 110, width: 480, height: 450 };
/** Three times the detail size. */
const ENLARGED_WIDTH = (CROP.width * 3 * DETAIL.width) / 600;
const CELL = {
  width: DETAIL.width + ENLARGED_WIDTH + 2 * GAP,
  height: (ENLARGED_WIDTH * CROP.height) / CROP.width + GAP,
};

async function cell(master: Buffer, left: number, top: number): Promise<OverlayOptions[]> {
  const card = await sharp(master).resize(CARD.width).toBuffer();
  const margin = (DETAIL.width / 2 - CARD.width) / 2;
  const mount = (background: string): Promise<Buffer> =>
    sharp(card).extend({ top: margin, bottom: margin, left: margin, right: margin, background }).toBuffer();
  const crop = {
    left: CROP.left * MASTER_SCALE,
    top: CROP.top * MASTER_SCALE,
    width: CROP.width * MASTER_SCALE,
    height: CROP.height * MASTER_SCALE,
  };
  const cardsTop = top + DETAIL.height + GAP;
  return [
    { input: await sharp(master).resize(DETAIL.width).toBuffer(), left, top },
    { input: await mount(LIGHT), left, top: cardsTop },
    { input: await mount(DARK), left: left + DETAIL.width / 2, top: cardsTop },
    {
      input: await sharp(master).extract(crop).resize(ENLARGED_WIDTH).toBuffer(),
      left: left + DETAIL.width + GAP,
      top,
    },
  ];
}

export async function writeContactSheet(masters: Buffer[], file: string): Promise<void> {
  const columns = Math.ceil(Math.sqrt(masters.length / 2));
  const cells = await Promise.all(
    masters.map((master, i) =>
      cell(master, GAP + (i % columns) * CELL.width, GAP + Math.floor(i / columns) * CELL.height),
    ),
  );
  const size = {
    width: GAP + columns * CELL.width,
    height: GAP + Math.ceil(masters.length / columns) * CELL.height,
  };
  await sharp({ create: { ...size, channels: 3, background: LIGHT } })
    .composite(cells.flat())
    .toFile(file);
}
