import { INHERENT, type Syllable } from './syllables';
import { table } from './table';

const CONSONANTS = table(`
  क k   ख kh   ग g   घ gh   ङ n
  च ch  छ chh  ज j   झ jh   ञ n
  ट t   ठ th   ड d   ढ dh   ण n
  त t   थ th   द d   ध dh   न n
  प p   फ ph   ब b   भ bh   म m
  य y   र r    ल l   ळ l    व v
  श sh  ष sh   स s   ह h    ज़ z   फ़ f`);

const VOWELS = table('अ a  आ a  इ i  ई i  उ u  ऊ u  ऋ ri  ॠ ri  ऌ lri  ए e  ऐ ai  ओ o  औ au  ऍ e  ऑ o');

/** ज्ञ is the one conjunct that each language sounds in its own way. */
const JNA = table('sa jn  mr dny  gu gn');

function spellConsonants({ consonants }: Syllable, language: string): string {
  return consonants
    .join(' ')
    .replace('ज ञ', JNA[language] ?? 'gy')
    .split(' ')
    .map((letter) => CONSONANTS[letter] ?? CONSONANTS[letter.charAt(0)] ?? letter)
    .join('');
}

/** Doubled in a word of one closed syllable, where nothing else tells दीन deen from दिन din. */
const DOUBLED = table('आ aa  ई ee  ऊ oo');

const isClosedSyllable = ([first, last, ...rest]: Syllable[]): boolean =>
  rest.length === 0 && last?.vowel === '' && first?.consonants.length === 1;

/** An i or u written as a full letter is a syllable of its own: मिताई mitaai is not मिटै mitai. */
const standsApart = (syllable: Syllable | undefined): boolean =>
  syllable?.consonants.length === 0 && /[इईउऊ]/.test(syllable.vowel);

function spokenVowel(word: Syllable[], index: number, isName: boolean): string | undefined {
  const { consonants, vowel = '' } = word[index] ?? {};
  if (vowel === 'आ' && standsApart(word[index + 1])) return 'aa';
  if (consonants?.length) return !isName && isClosedSyllable(word) ? DOUBLED[vowel] : undefined;
  if (vowel === 'आ' && index === 0) return 'aa'; // aarti, aap
  if (vowel === 'ए' && index > 0) return 'ye'; // bhaye, gaye
  if (vowel === 'ई' && word[index - 1]?.vowel === INHERENT) return 'yi'; // bhayi, gayi
  return undefined;
}

function spellNasal({ nasal, vowel }: Syllable, next: Syllable | undefined, language: string): string {
  if (nasal !== 'anusvara') return nasal ? 'n' : '';
  const takesM = language === 'sa' ? /^[प-ह]/ : /^[प-म]/; // samshaya in Sanskrit, sansay in Awadhi
  if (next) return takesM.test(next.consonants.join('')) ? 'm' : 'n';
  // A final अं is a Sanskrit ending in any language: svayam, sundaram.
  return language === 'sa' || vowel === INHERENT ? 'm' : 'n';
}

/** Spells a word in lower-case ASCII. A name keeps its familiar single vowel: Ram, but naam. */
export function spell(word: Syllable[], language: string, isName: boolean): string {
  const vowelAt = (index: number): string | undefined =>
    language === 'sa' ? undefined : spokenVowel(word, index, isName);
  return word
    .map(
      (syllable, index) =>
        spellConsonants(syllable, language) +
        (vowelAt(index) ?? VOWELS[syllable.vowel] ?? '') +
        spellNasal(syllable, word[index + 1], language) +
        (syllable.visarga ? 'h' : ''),
    )
    .join('');
}
