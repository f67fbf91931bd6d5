export * from './careLogCsv';
export * from './jsonFormat';
