export * from './image';
export * from './months';
export * from './photo';
