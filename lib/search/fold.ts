import { romanise } from './romanise';

/** Latin letters that Unicode does not decompose into a base letter and a mark. */
const UNDECOMPOSED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ə: 'a',
};

/** Applied in order. Each merges spellings that are used for one sound when Indian words are typed in Latin. */
const SAME_SOUND: readonly (readonly [RegExp, string])[] = [
  [/c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/w/g, 'v'],
  [/f/g, 'p'],
  [/([bcdgjkprst])h+/g, '$1'],
  [/ee|y/g, 'i'],
  [/oo|ou/g, 'u'],
  // An anusvara before a labial is written "m" or "n".
  [/m(?=[bp])/g, 'n'],
  // Hindi drops many an inherent "a" that Sanskrit keeps (Ram, Rama; aarti, arati), so only a leading one counts.
  [/([^ ])a+/g, '$1'],
  [/([a-z])\1+/g, '$1'],
];

function tidy(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u200b-\u200d'`‘’ʻʼऽ]/g, '')
    .replace(/[ßæœøłđðþıħə]/g, (letter) => UNDECOMPOSED[letter] ?? letter)
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - 0x966))
    .replace(/[^a-z0-9\u0370-\u0963\u0971-\u1fff\u3040-\ud7ff]+/g, ' ')
    .trim();
}

/** The words as spelled, in their own script, without case, accents, nuktas, punctuation or extra spaces. */
export function plainText(text: string): string {
  return tidy(text)
    .replace(/\u093c/g, '')
    .replace(/ँ|[ङञणनम]्(?=[क-भ])/g, 'ं');
}

/**
 * The words as they sound, in either script: "हनुमान", "Hanumaan" and "HANUMAN " fold alike, as do "chaleesa"
 * and "chalisa". The result is a key for comparing and cannot be read back.
 */
export function foldText(text: string): string {
  const latin = romanise(tidy(text.replace(/ṛ/gi, 'ri')));
  return SAME_SOUND.reduce((key, [spellings, sound]) => key.replace(spellings, sound), latin);
}
