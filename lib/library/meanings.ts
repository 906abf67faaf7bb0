import type { TextLine } from './schema';

/** A line's meaning in the content language, or in English where it has none, and then in Hindi, once. */
export function meaningsOf(
  { meaning }: TextLine,
  contentLanguage: string,
): { language: string; text: string }[] {
  const own = meaning[contentLanguage];
  const first =
    own === undefined ? { language: 'en', text: meaning.en } : { language: contentLanguage, text: own };
  return first.language === 'hi' ? [first] : [first, { language: 'hi', text: meaning.hi }];
}
