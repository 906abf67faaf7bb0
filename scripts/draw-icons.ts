/** Draws the app's icons: a lamp's flame held in a crescent moon, under seven rays, one for each vara. Run by `npm run icons`. */
import sharp from 'sharp';
import { hero, themes } from '@/assets/palette';

const rays = Array.from(
  { length: 7 },
  (_, ray) => `<path d="M0 -33 v-6" transform="rotate(${(ray - 3) * 24})"/>`,
).join('');

function emblem(
  scale: number,
  gold: string = hero.brightGold,
  flame = 'url(#flame)',
  heart: string = themes.light.paper,
): string {
  return `<g transform="translate(50 52) scale(${scale})">
    <g stroke="${gold}" stroke-width="2.6" stroke-linecap="round">${rays}</g>
    <path d="M-34 2 A34.2 34.2 0 0 0 34 2 A42 42 0 0 1 -34 2Z" fill="${gold}"/>
    <path d="M1 -27 C3 -16 13 -10 13 1 A13 13 0 0 1 -13 1 C-13 -10 -3 -15 1 -27Z" fill="${flame}"/>
    <path d="M0 -7 C2 -2 5.5 1 5.5 5 A5.5 5.5 0 0 1 -5.5 5 C-5.5 1 -2 -2 0 -7Z" fill="${heart}"/>
  </g>`;
}

const ground = (radius: number): string =>
  `<rect width="100" height="100" rx="${radius}" fill="url(#night)"/>`;

const svg = (
  body: string,
  size: number,
): string => `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
  <linearGradient id="night" x2="1" y2="1"><stop stop-color="${themes.light.emphasis}"/><stop offset="1" stop-color="${themes.dark.paper}"/></linearGradient>
  <linearGradient id="flame" x2="0" y2="1"><stop stop-color="${themes.dark.accent}"/><stop offset="1" stop-color="${themes.light.action}"/></linearGradient>
  ${body}</svg>`;

const ICONS: [path: string, size: number, body: string][] = [
  ['assets/icons/icon.png', 1024, ground(0) + emblem(0.92)],
  ['assets/icons/adaptive.png', 1024, emblem(0.66)],
  ['assets/icons/mark.png', 360, ground(22) + emblem(1)],
  ['assets/icons/favicon.png', 64, ground(22) + emblem(1.1)],
  ['assets/icons/notification.png', 96, emblem(1.15, hero.text, hero.text, hero.text)],
  ['public/icon-192.png', 192, ground(0) + emblem(0.85)],
  ['public/icon-512.png', 512, ground(0) + emblem(0.85)],
];

void Promise.all(
  ICONS.map(([path, size, body]) =>
    sharp(Buffer.from(svg(body, size)))
      .png()
      .toFile(path),
  ),
);
