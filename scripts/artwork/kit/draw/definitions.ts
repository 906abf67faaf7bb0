// Gradients and stamps, stored once under an id made from their content, and the finished SVG.
import { join, type Markup } from './lists';

type Stop = readonly [offset: number, colour: string, alpha?: number];

const defs = new Map<string, string>();

function define(build: (id: string) => string): string {
  let hash = 5381;
  for (const c of build('')) hash = (hash * 33 + c.charCodeAt(0)) >>> 0;
  const id = 'k' + hash.toString(36);
  defs.set(id, build(id));
  return id;
}

const stops = (list: Stop[]): string =>
  join(
    list.map(
      ([at, colour, alpha = 1]) =>
        `<stop offset="${at}" stop-color="${colour}"${alpha < 1 ? ` stop-opacity="${alpha}"` : ''}/>`,
    ),
  );

export const vertical = (...list: Stop[]): string =>
  `url(#${define((id) => `<linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">${stops(list)}</linearGradient>`)})`;

export const horizontal = (...list: Stop[]): string =>
  `url(#${define((id) => `<linearGradient id="${id}">${stops(list)}</linearGradient>`)})`;

export const radial = (...list: Stop[]): string =>
  `url(#${define((id) => `<radialGradient id="${id}">${stops(list)}</radialGradient>`)})`;

/** Stores repeated markup once and returns a <use> of it. */
export const stamp = (...parts: Markup[]): string =>
  `<use xlink:href="#${define((id) => `<g id="${id}">${join(parts)}</g>`)}"/>`;

/** The finished 600 x 800 picture. x = 0 is the centre line, y = 0 the top edge. */
export function picture(...parts: Markup[]): string {
  const body = join(parts);
  const used = new Set<string>();
  const collect = (markup: string): void => {
    for (const [, id = ''] of markup.matchAll(/#(k[0-9a-z]+)/g))
      if (!used.has(id)) {
        collect(defs.get(id) ?? '');
        used.add(id);
      }
  };
  collect(body);
  return `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" viewBox="0 0 600 800"><defs>${join([...used].map((id) => defs.get(id)))}</defs><g transform="translate(300 0)" stroke-linecap="round" stroke-linejoin="round">${body}</g></svg>\n`;
}
