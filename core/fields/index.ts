export * from './schemas';
export * from './validationCodes';
