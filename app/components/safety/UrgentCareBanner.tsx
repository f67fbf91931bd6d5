import { assessTemperature, findRedFlags, rankRedFlags } from '@aydede/core/safety';
import { useDeferredValue, useMemo } from 'react';
import { RedFlagCard } from './RedFlagCard';

interface UrgentCareBannerProps {
  /** Null when the child's age is unknown. */
  ageDays: number | null;
  text?: string;
  celsius?: number | null;
}

/** Runs the red-flag rules on the phone, so it works offline. Renders nothing unless urgent. */
export function UrgentCareBanner({ ageDays, text = '', celsius }: UrgentCareBannerProps) {
  const deferredText = useDeferredValue(text);
  const [redFlag] = useMemo(() => {
    const temperatureFlag = celsius ? assessTemperature(celsius, ageDays) : null;
    return rankRedFlags(findRedFlags(deferredText, ageDays).concat(temperatureFlag ?? []));
  }, [ageDays, celsius, deferredText]);
  return redFlag ? <RedFlagCard redFlag={redFlag} /> : null;
}
