import { Text, type TextProps } from '@/components/ui';
import { useClock } from '@/hooks/useClock';

/** Text that depends on the current time. Only this element re-renders as time passes. */
export function ClockText({ getText, ...props }: TextProps & { getText(nowMs: number): string }) {
  return <Text {...props}>{useClock(getText)}</Text>;
}
