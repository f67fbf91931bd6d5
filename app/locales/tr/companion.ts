import type { companion as english } from '../en/companion';

export const companion: typeof english = {};
