import en from './en.json';
import hi from './hi.json';

/** The interface languages' names are always loaded. */
export const BUNDLED_NAMES = { en, hi };

/** Each content language, named in its own script. */
export const CONTENT_LANGUAGES = [
  { code: 'en', name: 'English' },
  { code: 'hi', name: 'हिन्दी' },
];
