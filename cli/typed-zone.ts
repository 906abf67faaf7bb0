import { isTimeZone } from '@/lib/time';

const INDIA = 'Asia/Kolkata';
/** Zones that people name and that Node lists under another name, or not at all. */
const NICKNAMES = new Map([
  ['ist', INDIA],
  ['india', INDIA],
  ['kolkata', INDIA],
  ['kathmandu', 'Asia/Kathmandu'],
  ['utc', 'UTC'],
  ['gmt', 'UTC'],
]);

/** An IANA zone from its name in any case, with spaces or underscores, or from its city alone. */
export function readZone(typed: string): string {
  const name = typed.trim().replace(/\s+/g, '_');
  const folded = name.toLowerCase();
  const known =
    NICKNAMES.get(folded) ??
    Intl.supportedValuesOf('timeZone').find((zone) => `/${zone.toLowerCase()}`.endsWith(`/${folded}`));
  if (known) return known;
  // Intl would take EST as a fixed offset and BST as Bangladesh, and give wrong clock times without a word.
  if (/^([a-z]{3,4}|(utc|gmt)?[+-][\d:.]+)$/.test(folded)) {
    throw new Error(`"${typed}" does not say when the clocks change: give a zone such as America/New_York`);
  }
  if (!isTimeZone(name)) throw new Error(`"${typed}" is not a time zone: give one such as ${INDIA}`);
  return name;
}
