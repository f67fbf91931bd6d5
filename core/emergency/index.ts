export * from './card';
export * from './pages';
export * from './phoneNumbers';
