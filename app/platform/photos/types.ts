export type PhotosServices = Record<never, never>;
