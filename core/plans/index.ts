export * from './plan';
export * from './quotas';
