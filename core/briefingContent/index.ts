export * from './composeBriefing';
