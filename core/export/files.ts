export const EXPORT_FILES = {
  json: { path: '/me/export', extension: 'json', mimeType: 'application/json' },
  csv: { path: '/me/export/care-log', extension: 'csv', mimeType: 'text/csv' },
} as const;

export type ExportFile = (typeof EXPORT_FILES)[keyof typeof EXPORT_FILES];
