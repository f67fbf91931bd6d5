import type { SleepAnalysis } from '@aydede/core/sleep';
import { getLocalDate, getLocalTime, MINUTE_MS, type Interval } from '@aydede/core/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { formatDate } from '@/locales/format';

interface Figure {
  value: string;
  caption: string;
}

function FigureCard({ label, figure }: { label: string; figure: Figure | null }) {
  const { t } = useTranslation('trends');
  return (
    <Card accessible padding="none" className="flex-1 py-4 pl-4 pr-1" testID="night-figure">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="monoLarge" aria-hidden={!figure} numberOfLines={1} adjustsFontSizeToFit>
        {figure?.value ?? '–'}
      </Text>
      <Text variant="caption" tone="muted">
        {figure?.caption ?? t('notEnoughData')}
      </Text>
    </Card>
  );
}

export function NightFigures({
  analysis,
  timeZone,
}: {
  analysis: SleepAnalysis;
  timeZone: string;
}) {
  const { t } = useTranslation('trends');
  const { bedtime, longestNight } = analysis;

  function formatStretch({ startMs, endMs }: Interval): Figure {
    const totalMinutes = Math.floor((endMs - startMs) / MINUTE_MS);
    const date = formatDate(getLocalDate(startMs, timeZone), 'short');
    return {
      value: t('sleep.compactDuration', {
        hours: Math.floor(totalMinutes / 60),
        minutes: String(totalMinutes % 60).padStart(2, '0'),
      }),
      caption: `${date}, ${formatRange(getLocalTime(startMs, timeZone), getLocalTime(endMs, timeZone))}`,
    };
  }

  return (
    <View className="flex-row gap-3">
      <FigureCard
        label={t('sleep.averageBedtime')}
        figure={
          bedtime && {
            value: bedtime.average,
            caption: t('sleep.usualRange', { range: formatRange(bedtime.p25, bedtime.p75) }),
          }
        }
      />
      <FigureCard
        label={t('sleep.longestNight')}
        figure={longestNight && formatStretch(longestNight)}
      />
    </View>
  );
}

/** The word joiner prevents a line break after the dash. */
function formatRange(start: string, end: string): string {
  return `${start}–\u2060${end}`;
}
