import { getDayTotals } from '@aydede/core/care';
import { getDayInterval } from '@aydede/core/time';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, QueryFallback, RowGroup, Text } from '@/components/ui';
import { usePendingIds } from '@/hooks/useOutbox';
import { useRecords } from '@/hooks/useRecords';
import { formatDayTotals } from '@/locales/careEventText';
import { useBaby } from '@/stores/babies';
import { useSyncStore } from '@/stores/sync';
import { CareEventRow } from './CareEventRow';
import { ClockText } from './ClockText';

interface DayTimelineProps {
  date: string;
  title: string;
  maxRowCount?: number;
}

/** One day's totals and events, newest first. */
export function DayTimeline({
  date,
  title,
  maxRowCount,
  children,
}: PropsWithChildren<DayTimelineProps>) {
  const { t } = useTranslation(['care', 'common']);
  const navigation = useNavigation();
  const baby = useBaby();
  const day = getDayInterval(date, baby.timeZone);
  const query = useRecords(baby.id, 'careEvent', day);
  const unsentIds = usePendingIds(baby.id, useSyncStore().isOffline);
  const events = query.data;
  if (!events) return <QueryFallback query={query} />;

  return (
    <Card padding="rows">
      <RowGroup>
        <View className="flex-row items-center gap-2 py-3">
          <View className="flex-1">
            <Text variant="strong" role="heading">
              {title}
            </Text>
            {events.length > 0 && (
              <ClockText
                variant="caption"
                tone="muted"
                testID="day-totals"
                getText={(nowMs) => formatDayTotals(getDayTotals(events, day, nowMs))}
              />
            )}
          </View>
          <Chip
            icon="add"
            label={t('common:add')}
            onPress={() => navigation.navigate('LogEditor', { date })}
          />
        </View>
        {events.length === 0 && (
          <Text tone="muted" className="py-4">
            {t('emptyDay')}
          </Text>
        )}
        {[...events]
          .reverse()
          .slice(0, maxRowCount)
          .map((event) => (
            <CareEventRow
              key={event.id}
              event={event}
              date={date}
              isUnsent={unsentIds.includes(event.id)}
            />
          ))}
        {children}
      </RowGroup>
    </Card>
  );
}
