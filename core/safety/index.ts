export * from './advice';
export * from './findRedFlags';
export * from './redFlag';
export * from './temperature';
