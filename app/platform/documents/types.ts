export type DocumentsServices = Record<never, never>;
