export type CompanionServices = Record<never, never>;
