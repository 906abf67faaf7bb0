// Where pictures are drawn and where their files go.
import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Pixel widths: three times the 132 and 360 point boxes that show them. */
export const WIDTHS = { card: 396, detail: 1080 } as const;
export type Size = keyof typeof WIDTHS;
export const SIZES = Object.keys(WIDTHS) as Size[];

export const PICTURES_FOLDER = path.resolve('scripts/artwork/pictures');
export const ASSETS_FOLDER = path.resolve('assets/artwork');

export const fileName = (id: string, size: Size): string => `${id}-${size}.webp`;
export const assetPath = (id: string, size: Size): string => path.join(ASSETS_FOLDER, fileName(id, size));

/** Every file in the pictures folder is a picture, named by its id. */
export const pictureIds = (): string[] =>
  readdirSync(PICTURES_FOLDER)
    .map((file) => path.basename(file, '.ts'))
    .sort();
