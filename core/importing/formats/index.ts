import { AYDEDE_CSV_FORMAT } from './aydedeCsv';
import { BABY_BUDDY_FORMATS } from './babyBuddy';
import { BABY_TRACKER_FORMATS } from './babyTracker';
import { GLOW_FORMATS } from './glow';
import { HUCKLEBERRY_FORMAT } from './huckleberry';
import { NARA_FORMATS } from './nara';

export const TABLE_FORMATS = [
  AYDEDE_CSV_FORMAT,
  HUCKLEBERRY_FORMAT,
  ...BABY_TRACKER_FORMATS,
  ...GLOW_FORMATS,
  ...NARA_FORMATS,
  ...BABY_BUDDY_FORMATS,
];
