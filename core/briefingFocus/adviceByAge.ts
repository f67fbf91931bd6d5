import type { Localized } from '../text';

/** In ascending order of `fromMonths`, starting at 0. */
export type AdviceByAge = { fromMonths: number; text: Localized }[];
