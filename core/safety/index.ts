export * from './advice';
export * from './findRedFlags';
export * from './redFlag';
export * from './temperature';
export { listUrgencyFeatures } from './wordScore/features';
export { prepareMessage } from './wordScore/prepareMessage';
