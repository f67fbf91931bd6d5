import { useWindowDimensions } from 'react-native';
import { COLUMN_MAX_WIDTH } from '@/constants/theme';

const SCREEN_PADDING = 16;
const CARD_PADDING_AND_BORDER = 17;

/** Returns the inner width of a card. Measuring it with `onLayout` would cost a second render. */
export function useChartWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, COLUMN_MAX_WIDTH) - 2 * (SCREEN_PADDING + CARD_PADDING_AND_BORDER);
}
