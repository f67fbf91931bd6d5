import { getDayTotals } from '@aydede/core/care';
import { getDayInterval } from '@aydede/core/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, EmptyState, IconButton, QueryFallback, Text } from '@/components/ui';
import { useTimelineEntries } from '@/hooks/trends/useTimelineEntries';
import { useMinuteClock, useToday } from '@/hooks/useClock';
import { formatDayTotals } from '@/locales/careEventText';
import { useBaby } from '@/stores/babies';
import { HourTimeline } from './HourTimeline';
import { WeekStrip } from './WeekStrip';

function TimelineCard({ date }: { date: string }) {
  const { t } = useTranslation('trends');
  const navigation = useNavigation();
  const baby = useBaby();
  const nowMs = useMinuteClock();
  const day = getDayInterval(date, baby.timeZone);
  const { eventsQuery, entries } = useTimelineEntries(baby.id, day, nowMs);
  const events = eventsQuery.data;
  const addEvent = () => navigation.navigate('LogEditor', { date });

  if (!events) return <QueryFallback query={eventsQuery} />;
  if (entries.length === 0) {
    return (
      <EmptyState icon="time" message={t('timeline.empty')}>
        <Button variant="outline" icon="add" label={t('timeline.add')} onPress={addEvent} />
      </EmptyState>
    );
  }
  return (
    <Card padding="none" className="mb-3 flex-1 overflow-hidden">
      <View className="flex-row items-center border-b border-hairline pl-4 pr-1">
        <Text variant="caption" className="flex-1 py-1">
          {formatDayTotals(getDayTotals(events, day, nowMs))}
        </Text>
        <IconButton icon="add" label={t('timeline.add')} onPress={addEvent} />
      </View>
      <HourTimeline date={date} entries={entries} />
    </Card>
  );
}

export function TimelineTab() {
  const { birthDate, timeZone } = useBaby();
  const today = useToday(timeZone);
  const [selectedDate, setSelectedDate] = useState<string>();
  const date = selectedDate ?? today;
  return (
    <>
      <WeekStrip value={date} minDate={birthDate} maxDate={today} onChange={setSelectedDate} />
      <TimelineCard key={date} date={date} />
    </>
  );
}
