import type { sounds as english } from '../en/sounds';

export const sounds: typeof english = {};
