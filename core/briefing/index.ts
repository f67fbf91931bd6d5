export * from './focusPresets';
export * from './schedule';
export * from './schemas';
