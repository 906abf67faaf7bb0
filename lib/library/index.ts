export * from './catalogue-entry';
export * from './schema';
export * from './transliterate';
export * from './meanings';
export * from './pass';
export * from './search-texts';
