export * from './card';
export * from './phoneNumbers';
export * from './publicPage';
