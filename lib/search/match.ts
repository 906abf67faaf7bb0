import { foldText, plainText } from './fold';

/** A shorter sound key begins too many words to mean anything, so it has to equal a whole word. */
export const SHORTEST_SOUND_PREFIX = 3;

/** The words of some text in both forms, each led and closed by a space. Make it once and keep it. */
export interface SearchKey {
  plain: string;
  sound: string;
}

/** Each name's words, then the name run together from each word on, so that "sundarkand" finds "Sundar Kand". */
function termsOf(names: readonly string[], fold: (text: string) => string): string {
  const terms = names.flatMap((name) => {
    const words = plainText(name).split(' ');
    return [fold(name), ...words.slice(0, -1).map((_, at) => fold(words.slice(at).join('')))];
  });
  return ` ${terms.join(' ')} `;
}

/** The key of an item that goes by all of these names, in any mix of scripts. */
export function searchKey(names: readonly string[]): SearchKey {
  return { plain: termsOf(names, plainText), sound: termsOf(names, foldText) };
}

/** Makes each item's key once. */
export function keyedBy<Item extends object>(namesOf: (item: Item) => string[]): (item: Item) => SearchKey {
  const keys = new WeakMap<Item, SearchKey>();
  return (item) => {
    const key = keys.get(item) ?? searchKey(namesOf(item));
    keys.set(item, key);
    return key;
  };
}

/** Lower is better: 0 for a word as spelled, 1 for the start of one, 2 and 3 for the same by sound. */
function wordRank(key: SearchKey, plain: string, sound: string): number {
  if (key.plain.includes(` ${plain} `)) return 0;
  if (key.plain.includes(` ${plain}`)) return 1;
  if (key.sound.includes(` ${sound} `)) return 2;
  return sound.length >= SHORTEST_SOUND_PREFIX && key.sound.includes(` ${sound}`) ? 3 : Infinity;
}

/**
 * The items in which every typed word, in any order, begins some word. The closest spellings come first and
 * ties keep the given order. Blank input keeps every item.
 */
export function searchItems<Item>(
  items: readonly Item[],
  typed: string,
  keyOf: (item: Item) => SearchKey,
): Item[] {
  const plain = plainText(typed);
  if (plain === '') return [...items];
  const sounds = foldText(typed).split(' ');
  const words = plain.split(' ');
  return items
    .map((item, order) => {
      const key = keyOf(item);
      const rank = words.reduce((sum, word, at) => sum + wordRank(key, word, sounds[at] ?? word), 0);
      return { item, order, rank };
    })
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank || a.order - b.order)
    .map(({ item }) => item);
}
