export * from './baby';
export * from './babyForm';
export * from './invite';
