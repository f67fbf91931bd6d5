export * from './ageNorms';
export * from './analysis';
export * from './nights';
export * from './prediction';
export * from './sleepDays';
export * from './sleepLog';
export * from './wakeWindows';
