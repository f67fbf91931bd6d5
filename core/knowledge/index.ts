export * from './search';
export * from './topics';
export { detectLanguage, isKnownWord } from './vocabulary';
export { parseQuery } from './query';
