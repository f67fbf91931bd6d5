export * from './features';
export * from './weightTable';
