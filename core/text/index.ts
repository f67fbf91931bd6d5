export * from './decimal';
export * from './format';
export * from './language';
export * from './normalize';
