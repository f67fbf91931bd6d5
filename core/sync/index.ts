export * from './mergeChanges';
export * from './protocol';
export * from './recordSet';
export * from './sleepMerge';
export * from './timestamps';
