function table(letters: string, sounds: string): Map<string, string> {
  const spellings = sounds.split(' ');
  return new Map(letters.split('').map((letter, at) => [letter, spellings[at] ?? '']));
}

const CONSONANTS = table(
  'कखगघङचछजझञटठडढणतथदधनपफबभमयरलळवशषसह',
  'k kh g gh n ch chh j jh n t th d dh n t th d dh n p ph b bh m y r l l v sh sh s h',
);
const VOWEL_SIGNS = table('ािीुूृेैोौॅॉॆॊ्', 'a i i u u ri e ai o au e o e o');
const OTHER_SIGNS = table('अआइईउऊऋएऐओऔऍऑंँःॐ', 'a a i i u u ri e ai o au e o n n h om');

/**
 * Devanagari in everyday Latin spelling, with every inherent "a" written out; other characters pass through.
 * Expects decomposed (NFD) text. It is a step toward a search key and is not fit for display.
 */
export function romanise(text: string): string {
  const letters = text
    .replace(/ज्ञ/g, 'ग्य')
    // The flapped dha is written "rh" in place names: Chandigarh, Aligarh.
    .replace(/ढ\u093c/g, 'र')
    .replace(/\u093c/g, '');
  let latin = '';
  for (let at = 0; at < letters.length; at++) {
    const letter = letters.charAt(at);
    const consonant = CONSONANTS.get(letter);
    if (consonant === undefined) latin += VOWEL_SIGNS.get(letter) ?? OTHER_SIGNS.get(letter) ?? letter;
    else latin += VOWEL_SIGNS.has(letters.charAt(at + 1)) ? consonant : `${consonant}a`;
  }
  return latin;
}
