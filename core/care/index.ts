export * from './breastFeed';
export * from './careStatus';
export * from './commands';
export * from './dayTotals';
export * from './eventForm';
export * from './eventTimes';
export * from './newEvent';
export * from './sleepTimer';
