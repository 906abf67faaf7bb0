import { type CivilDate, isCivilDate, isSupportedDate } from './civil-date';

export type ParsedDate =
  | { ok: true; date: CivilDate }
  | { ok: false; cause: 'unreadable' | 'impossible' | 'unsupported' }
  /** Day and month could be either way round; `readings` has the day-first one, then the month-first one. */
  | { ok: false; cause: 'ambiguous'; readings: [CivilDate, CivilDate] };

const MONTH_SPELLINGS = [
  ['january', 'जनवरी'],
  ['february', 'फरवरी'],
  ['march', 'मार्च'],
  ['april', 'अप्रैल'],
  ['may', 'मई'],
  ['june', 'जून'],
  ['july', 'जुलाई'],
  ['august', 'अगस्त'],
  ['september', 'सितंबर', 'सितम्बर'],
  ['october', 'अक्टूबर', 'अक्तूबर'],
  ['november', 'नवंबर', 'नवम्बर'],
  ['december', 'दिसंबर', 'दिसम्बर'],
];
const DEVANAGARI_ZERO = 0x966;
const NUKTA = /\u093c/g;

export function latinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** 1-12 for a month's name, or three or more of its first letters; otherwise 0. */
function monthNamed(word: string): number {
  const matches = (name: string): boolean => name === word || (word.length >= 3 && name.startsWith(word));
  return MONTH_SPELLINGS.findIndex((names) => names.some(matches)) + 1;
}

const join = (year: string, month: string, day: string): string =>
  `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

/** Every 'YYYY-MM-DD' that three typed words could mean, whether or not such a day exists. */
function readingsOf(words: string[]): string[] {
  const [first = '', second = '', third = ''] = words;
  const shape = words
    .map((word) => (/^\d{4}$/.test(word) ? 'Y' : /^\d\d?$/.test(word) ? 'n' : monthNamed(word) ? 'M' : '?'))
    .join('');
  if (shape === 'Ynn') return [join(first, second, third)];
  if (shape === 'YMn') return [join(first, `${monthNamed(second)}`, third)];
  if (shape === 'nMY') return [join(third, `${monthNamed(second)}`, first)];
  if (shape === 'MnY') return [join(third, `${monthNamed(first)}`, second)];
  if (shape === 'nnY') return [join(third, second, first), join(third, first, second)];
  return [];
}

/** Reads 2025-03-14, 20250314, 14/3/2025, 14 March 2025, Mar 14th, 2025 and १४ मार्च २०२५. It never guesses. */
export function parseDate(typed: string): ParsedDate {
  const words = latinDigits(typed.normalize('NFD').replace(NUKTA, '').toLowerCase().trim())
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .split(/[\s,./\-–]+/)
    .filter(Boolean);
  const readings = readingsOf(words);
  if (readings.length === 0) return { ok: false, cause: 'unreadable' };

  const [date, other] = readings.filter(isCivilDate);
  if (!date) return { ok: false, cause: 'impossible' };
  if (!isSupportedDate(date)) return { ok: false, cause: 'unsupported' };
  if (other && other !== date) return { ok: false, cause: 'ambiguous', readings: [date, other] };
  return { ok: true, date };
}
