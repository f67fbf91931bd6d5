import { listTimelineBlocks, type TimelineBlock } from '@aydede/core/charts';
import { getLocalDate, getLocalTime, getMinuteOfDay, MINUTE_MS } from '@aydede/core/time';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Timeline, type TimelineEventProps, type TimelineProps } from 'react-native-calendars';
import { Text } from '@/components/ui';
import { COLORS, FONTS } from '@/constants/theme';
import { useChartWidth } from '@/hooks/trends/useChartWidth';
import type { TimelineEntry } from '@/hooks/trends/useTimelineEntries';
import { useMinuteClock } from '@/hooks/useClock';
import { useBaby } from '@/stores/babies';

/** Fixed by react-native-calendars. */
const POINTS_PER_MINUTE = 100 / 60;
const MIN_BLOCK_MINUTES = Math.ceil(44 / POINTS_PER_MINUTE);
const HOUR_LABEL_WIDTH = 56;
/** How far the blocks extend into the horizontal padding that `useChartWidth` deducts. */
const EXTRA_WIDTH = 24;
/** Today opens with this much of the recent past in view. */
const RECENT_MINUTES = 150;

// The library reads times in the phone's zone. Wall-clock times on a date without a clock change
// keep the blocks at the baby's local hours wherever the phone is.
const LAYOUT_DATE = '2021-01-15';

const THEME: TimelineProps['theme'] = {
  calendarBackground: 'transparent',
  line: { backgroundColor: COLORS.glass, marginLeft: 8 },
  verticalLine: { width: 0 },
  timeLabel: {
    color: COLORS.muted,
    fontFamily: FONTS.regular,
    fontWeight: 'normal',
    fontSize: 11,
    paddingLeft: 0,
    textAlign: 'right',
  },
  event: { borderRadius: 10, borderColor: COLORS.purple, paddingLeft: 0, paddingTop: 0 },
};

function formatLayoutTime(minuteOfDay: number): string {
  return `${LAYOUT_DATE} ${getLocalTime(minuteOfDay * MINUTE_MS, 'UTC')}:00`;
}

function toTimelineEvent(
  block: TimelineBlock<TimelineEntry>,
  index: number,
  timeZone: string,
): TimelineEventProps {
  const { entry, startMinute, endMinute } = block;
  return {
    id: String(index),
    start: formatLayoutTime(startMinute),
    end: formatLayoutTime(endMinute),
    title: entry.title,
    summary: [getLocalTime(entry.startMs, timeZone), entry.detail].filter(Boolean).join(' · '),
    color: entry.color,
  };
}

function renderEvent({ title, summary }: TimelineEventProps) {
  return (
    <View
      role="button"
      aria-label={`${title}, ${summary}`}
      testID="timeline-block"
      className="h-full w-full px-1.5 py-1"
    >
      <Text variant="captionStrong" tone="purple" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      <Text variant="small" tone="purple" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {summary}
      </Text>
    </View>
  );
}

export function HourTimeline({ date, entries }: { date: string; entries: TimelineEntry[] }) {
  const { timeZone } = useBaby();
  const nowMs = useMinuteClock();
  // The library lays blocks out across the whole window, whatever the width of its container.
  const rightEdgeSpacing = useWindowDimensions().width - useChartWidth() - EXTRA_WIDTH;
  const options = { date, timeZone, minBlockMinutes: MIN_BLOCK_MINUTES };
  const blocks = listTimelineBlocks(entries, options);
  const [initialScrollOffset] = useState(() => {
    const firstMinute = blocks[0]?.startMinute ?? 0;
    const lastMinute = blocks.at(-1)?.startMinute ?? 0;
    const recentMinute = Math.min(lastMinute, getMinuteOfDay(nowMs, timeZone) - RECENT_MINUTES);
    const topMinute = date === getLocalDate(nowMs, timeZone) ? recentMinute : firstMinute;
    return Math.max(0, topMinute - MIN_BLOCK_MINUTES) * POINTS_PER_MINUTE;
  });
  return (
    <Timeline
      date={LAYOUT_DATE}
      events={blocks.map((block, index) => toTimelineEvent(block, index, timeZone))}
      theme={THEME}
      timelineLeftInset={HOUR_LABEL_WIDTH}
      rightEdgeSpacing={rightEdgeSpacing}
      overlapEventsSpacing={2}
      scrollOffset={initialScrollOffset}
      renderEvent={renderEvent}
      onEventPress={({ id }) => entries[Number(id)]?.openEditor()}
    />
  );
}
