export * from './assertions';
export * from './patterns';
