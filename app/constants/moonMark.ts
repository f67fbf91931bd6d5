/** The sleeping crescent in a 100 × 100 view box; the icon and splash are rendered from it too. */
export const MOON_STROKE_PATHS = [
  'M53 8A42 42 0 1 0 90.5 62A36 36 0 0 1 53 8Z',
  'M22 51q6.5 7 13 0',
  'M35 71q8 6 15-1',
];
export const MOON_STAR_PATH = 'M76 17q2 10 12 12q-10 2-12 12q-2-10-12-12q10-2 12-12Z';
