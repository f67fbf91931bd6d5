/** The design tokens. Tailwind's theme is built from them; SVG and icon props use them directly. */
export const COLORS = {
  white: '#FFFFFF',
  muted: 'rgba(255, 255, 255, 0.8)',
  glass: 'rgba(255, 255, 255, 0.1)',
  hairline: 'rgba(255, 255, 255, 0.2)',
  outline: 'rgba(255, 255, 255, 0.5)',
  scrim: 'rgba(8, 9, 38, 0.7)',
  purple: '#3F2B7D',
  panel: '#1B1755',
  sky: { top: '#11134F', middle: '#27247F', bottom: '#4A3596' },
  cloud: { back: '#4B3799', middle: '#563A9E', front: '#5D3CA0' },
  sleep: '#C9C2FF',
  feed: '#FFC9A8',
  diaper: '#A9EBD3',
  /** A fill behind white text; `danger-text` is its tint for text on the sky. */
  danger: { DEFAULT: '#C0362C', text: '#FFD0C9' },
} as const;

/** Each weight is its own family, because Android does not synthesize weights of loaded fonts. */
export const FONTS = {
  regular: 'Nunito_400Regular',
  strong: 'Nunito_700Bold',
  mono: 'SpaceMono_400Regular',
  wordmark: 'PlaypenSans_400Regular',
} as const;

export const CARD_RADIUS = 15;
export const COLUMN_MAX_WIDTH = 440;
export const TRANSITION_MS = 220;
