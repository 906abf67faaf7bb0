// Hermes has no Intl.PluralRules, and i18next needs it before it starts.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { STRINGS, UI_LANGUAGES, type Strings } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: Object.fromEntries(
    UI_LANGUAGES.map((language) => [language, { translation: STRINGS[language] }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Strings are only ever shown as text, never parsed as markup.
  interpolation: { escapeValue: false },
});
