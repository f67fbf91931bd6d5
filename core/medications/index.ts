export * from './doses';
export * from './schedule';
