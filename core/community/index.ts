export * from './groups';
export * from './posts';
