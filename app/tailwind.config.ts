import nativewindPreset from 'nativewind/preset';
import { CARD_RADIUS, COLORS, COLUMN_MAX_WIDTH, FONTS } from './constants/theme';

export default {
  content: [
    `${__dirname}/App.tsx`,
    `${__dirname}/{components,screens,navigation,platform}/**/*.{ts,tsx}`,
  ],
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    extend: {
      colors: COLORS,
      fontFamily: FONTS,
      borderRadius: { card: `${CARD_RADIUS}px` },
      maxWidth: { column: `${COLUMN_MAX_WIDTH}px` },
    },
  },
};
