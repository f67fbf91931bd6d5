import { getDayTotals } from '@aydede/core/care';
import type { CareEvent, Dose, Temperature } from '@aydede/core/records';
import { getDayInterval } from '@aydede/core/time';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HealthTimelineRow } from '@/components/health/HealthTimelineRow';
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

type TimelineRecord = CareEvent | Dose | Temperature;

function getStartMs(record: TimelineRecord): number {
  return Date.parse('startAt' in record ? record.startAt : record.at);
}

/** One day's totals, and its care events, doses and temperatures, newest first. */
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
  const doses = useRecords(baby.id, 'dose', day).data ?? [];
  const temperatures = useRecords(baby.id, 'temperature', day).data ?? [];
  const unsentIds = usePendingIds(baby.id, useSyncStore().isOffline);
  const events = query.data;
  if (!events) return <QueryFallback query={query} />;
  const records = [...events, ...doses, ...temperatures]
    .sort((first, second) => getStartMs(first) - getStartMs(second))
    .reverse();

  function renderRow(record: TimelineRecord) {
    const rowProps = { date, isUnsent: unsentIds.includes(record.id) };
    if ('startAt' in record) return <CareEventRow key={record.id} event={record} {...rowProps} />;
    return <HealthTimelineRow key={record.id} record={record} {...rowProps} />;
  }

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
        {records.length === 0 && (
          <Text tone="muted" className="py-4">
            {t('emptyDay')}
          </Text>
        )}
        {records.slice(0, maxRowCount).map(renderRow)}
        {children}
      </RowGroup>
    </Card>
  );
}
