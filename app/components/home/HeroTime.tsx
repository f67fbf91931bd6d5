import type { CareEvent } from '@aydede/core/records';
import { DAY_MS, getLocalTime } from '@aydede/core/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useClock } from '@/hooks/useClock';
import { formatDuration } from '@/locales/format';
import { useBaby } from '@/stores/babies';

/** The big time of the hero card: when the baby fell asleep or woke up. */
export function HeroTime({ lastSleep }: { lastSleep: CareEvent | null }) {
  const { t } = useTranslation('care');
  const { timeZone } = useBaby();
  const sinceMs = lastSleep ? Date.parse(lastSleep.endAt ?? lastSleep.startAt) : 0;
  const state = useClock((nowMs) => {
    if (lastSleep && !lastSleep.endAt) return 'asleep';
    return nowMs - sinceMs < DAY_MS ? 'awake' : 'unknown';
  });
  const time = useClock((nowMs) => getLocalTime(state === 'unknown' ? nowMs : sinceMs, timeZone));
  const duration = useClock((nowMs) => formatDuration(nowMs - sinceMs));
  return (
    <View accessible className="items-center">
      <Text variant="caption" tone="muted">
        {t(`hero.${state}.label`)}
      </Text>
      <Text variant="monoHero">{time}</Text>
      <Text variant="caption" tone="muted" className="text-center">
        {t(`hero.${state}.caption`, { duration })}
      </Text>
    </View>
  );
}
