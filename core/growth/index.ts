export * from './growthPoints';
export * from './measurementForm';
export * from './percentile';
export * from './whoStandards';
