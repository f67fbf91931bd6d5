import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayTimeline } from '@/components/care/DayTimeline';
import { Card, DayStepper, Screen } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { formatDate } from '@/locales/format';
import { useBaby } from '@/stores/babies';

export function HistoryScreen() {
  const { t } = useTranslation('care');
  const today = useToday(useBaby().timeZone);
  const [date, setDate] = useState(today);
  return (
    <Screen title={t('history')}>
      <Card padding="none" className="p-1">
        <DayStepper value={date} today={today} maxDate={today} onChange={setDate} />
      </Card>
      <DayTimeline
        date={date}
        title={`${formatDate(date, 'dayMonth')}, ${formatDate(date, 'weekday')}`}
      />
    </Screen>
  );
}
