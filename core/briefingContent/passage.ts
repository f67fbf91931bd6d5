import type { Localized } from '../text';

export interface Passage {
  title: Localized;
  text: Localized;
}
