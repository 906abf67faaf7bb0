import { INHERENT, type Syllable } from './syllables';

const LONG_VOWEL = /[आईऊएऐओऔ]/;
/** म्ह, न्ह and ल्ह are single breathy sounds, although they are written as conjuncts. */
const ONE_SOUND = /^(.़?|[मनल]ह)$/;
const NASAL_AND_STOP = /^(ङ[क-घ]|ञ[च-झ]|ण[ट-ढ]|न[त-ध]|म[प-भ])$/;

const clusterOf = ({ consonants }: Syllable): string => consonants.join('');
const isOneSound = (syllable: Syllable): boolean => ONE_SOUND.test(clusterOf(syllable));
const hasBareA = ({ vowel, nasal, visarga }: Syllable): boolean => vowel === INHERENT && !nasal && !visarga;

/** Ram and sant lose it; putra, Surya and priya keep it. */
function isSilentAtEnd(before: Syllable, syllable: Syllable): boolean {
  if (clusterOf(syllable) === 'य' && /[इई]/.test(before.vowel)) return false;
  return isOneSound(syllable) || NASAL_AND_STOP.test(clusterOf(syllable));
}

type Context = { before: Syllable; after: Syllable; afterEndsWord: boolean; byMetre: boolean };

function isSilentInside(syllable: Syllable, { before, after, afterEndsWord, byMetre }: Context): boolean {
  const isBetweenVowels = isOneSound(syllable) && isOneSound(after) && after.vowel !== '' && !before.nasal;
  // Without its a, a consonant and a following h would read as an aspirate: karahu, not karhu.
  if (!isBetweenVowels || clusterOf(after) === 'ह' || clusterOf(syllable) === 'य') return false;
  if (LONG_VOWEL.test(after.vowel)) return true;
  return !byMetre && !afterEndsWord && clusterOf(after) !== 'य';
}

/**
 * Removes each inherent a that is not sounded, working back from the end of the word.
 * `byMetre` keeps a middle a before a short syllable, as Awadhi verse is sung: bharatahi, but tumhre.
 */
export function dropSilentA(word: Syllable[], byMetre: boolean): Syllable[] {
  const spoken = [...word];
  for (let index = spoken.length - 1; index > 0; index--) {
    const [before, syllable, after] = spoken.slice(index - 1, index + 2);
    if (!before || !syllable || !hasBareA(syllable)) continue;
    const isSilent = after
      ? isSilentInside(syllable, { before, after, afterEndsWord: index + 2 === spoken.length, byMetre })
      : isSilentAtEnd(before, syllable);
    if (isSilent) spoken[index] = { ...syllable, vowel: '' };
  }
  return spoken;
}
