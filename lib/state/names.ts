import { useMemo } from 'react';
import { BUNDLED_NAMES } from '@/content/names';
import { namesOf, type Names } from '@/lib/wording/names';
import { useSettings } from './settings';

export { CONTENT_LANGUAGES } from '@/content/names';

/** Calendar names in the content language. */
export function useNames(): Names {
  const language = useSettings((settings) => (settings.contentLanguage === 'hi' ? 'hi' : 'en'));
  return useMemo(() => namesOf(BUNDLED_NAMES[language], language), [language]);
}

/** The same names in a second script: Devanagari beside English, and English beside any other. */
export function useSecondNames(): Names {
  const language = useSettings((settings) => (settings.contentLanguage === 'en' ? 'hi' : 'en'));
  return useMemo(() => namesOf(BUNDLED_NAMES[language], language), [language]);
}
