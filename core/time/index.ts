export * from './age';
export * from './calendar';
export * from './intervals';
export * from './timeZone';
export * from './units';
