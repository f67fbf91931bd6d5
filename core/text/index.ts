export * from './decimal';
export * from './language';
export * from './normalize';
