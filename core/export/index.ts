export * from './careLogCsv';
export * from './files';
export * from './jsonFormat';
