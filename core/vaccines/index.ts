export * from './schedule';
export * from './visits';
