import type { CareEvent } from '@aydede/core/records';
import { DAY_MS, getLocalTime } from '@aydede/core/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useNextSleep } from '@/hooks/trends/useNextSleep';
import { useClock } from '@/hooks/useClock';
import { formatDuration, formatTime } from '@/locales/format';
import { useBaby } from '@/stores/babies';

/** Never wraps, so that the quick buttons below keep their position in every state. */
function HeroCaption({ text }: { text: string }) {
  return (
    <Text
      variant="caption"
      tone="muted"
      numberOfLines={1}
      adjustsFontSizeToFit
      className="w-full text-center"
    >
      {text}
    </Text>
  );
}

/** The big time of the hero card: the predicted next sleep, or when the baby fell asleep or woke. */
export function HeroTime({ lastSleep }: { lastSleep: CareEvent | null }) {
  const { t } = useTranslation(['care', 'trends']);
  const { timeZone } = useBaby();
  const { prediction, isPending } = useNextSleep(lastSleep);
  const sinceMs = lastSleep ? Date.parse(lastSleep.endAt ?? lastSleep.startAt) : 0;
  const state = useClock((nowMs) => {
    if (lastSleep && !lastSleep.endAt) return 'asleep';
    return nowMs - sinceMs < DAY_MS ? 'awake' : 'unknown';
  });
  const stateTime = useClock((nowMs) =>
    getLocalTime(state === 'unknown' ? nowMs : sinceMs, timeZone),
  );
  const duration = useClock((nowMs) => formatDuration(nowMs - sinceMs));
  const isLate = useClock((nowMs) => prediction !== null && nowMs > Date.parse(prediction.latest));

  const { label, time, caption } = prediction
    ? {
        label: t(`trends:nextSleep.${prediction.kind}.${isLate ? 'late' : prediction.basis}`),
        time: formatTime(prediction.at, timeZone),
        caption: t('trends:nextSleep.caption', {
          earliest: formatTime(prediction.earliest, timeZone),
          latest: formatTime(prediction.latest, timeZone),
          duration,
        }),
      }
    : {
        label: t(`hero.${state}.label`),
        time: stateTime,
        caption: t(`hero.${state}.caption`, { duration }),
      };
  // Without this, the waking time would flash before the prediction replaces it.
  const opacity = state === 'awake' && isPending ? 0 : 1;
  return (
    <View accessible testID="hero-time" className="items-center" style={{ opacity }}>
      <HeroCaption text={label} />
      <Text variant="monoHero">{time}</Text>
      <HeroCaption text={caption} />
    </View>
  );
}
