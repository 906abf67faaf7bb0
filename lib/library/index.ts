export * from './catalogue-entry';
export * from './schema';
export * from './transliterate';
