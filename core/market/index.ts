export * from './conversation';
export * from './listing';
export * from './listingForm';
export * from './price';
export * from './provinces';
export * from './searchTerms';
