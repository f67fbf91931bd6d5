export * from './base';
export * from './careEvent';
export * from './foodTrial';
export * from './health';
export * from './kinds';
export * from './measurement';
