import type { Appointment } from '@aydede/core/records';
import { getLocalDate } from '@aydede/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimelineRow } from '@/components/care/TimelineRow';
import { PermissionNotice } from '@/components/health/PermissionNotice';
import { SectionCard } from '@/components/health/SectionCard';
import { SelectedBabyName } from '@/components/health/SelectedBabyName';
import { Button, EmptyState, QueryFallback, Screen } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useAppointments } from '@/hooks/health/useHealthRecords';
import { useToday } from '@/hooks/useClock';
import { formatDate, formatRelativeDate, formatTime } from '@/locales/format';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';

const PAST_PAGE_SIZE = 10;

export function AppointmentsScreen({ navigation }: ScreenProps<'Appointments'>) {
  const { t } = useTranslation('health');
  const { timeZone } = useBaby();
  const today = useToday(timeZone);
  const { query, appointments } = useAppointments();
  const [pastRowCount, setPastRowCount] = useState(PAST_PAGE_SIZE);

  function renderAppointment({ id, at, doctor, note }: Appointment) {
    const date = getLocalDate(Date.parse(at), timeZone);
    return (
      <TimelineRow
        key={id}
        icon="calendar"
        color={COLORS.white}
        title={doctor}
        details={[formatDate(date, 'weekday'), note]}
        time={formatTime(at, timeZone)}
        timeCaption={formatRelativeDate(date, today)}
        onPress={() => navigation.navigate('AppointmentEditor', { recordId: id })}
      />
    );
  }

  return (
    <Screen title={t('appointments.title')}>
      <SelectedBabyName />
      {!appointments && <QueryFallback query={query} />}
      {appointments?.upcoming.length === 0 && (
        <EmptyState
          icon="calendar"
          title={t('appointments.none')}
          message={t('appointments.empty')}
        />
      )}
      <SectionCard title={t('appointments.upcoming')}>
        {appointments?.upcoming.map(renderAppointment)}
      </SectionCard>
      <Button
        icon="add"
        label={t('appointments.add')}
        onPress={() => navigation.navigate('AppointmentEditor', {})}
      />
      {appointments && appointments.upcoming.length > 0 && <PermissionNotice />}
      <SectionCard title={t('appointments.past')}>
        {appointments?.past.slice(0, pastRowCount).map(renderAppointment)}
      </SectionCard>
      {appointments && appointments.past.length > pastRowCount && (
        <Button
          variant="plain"
          label={t('appointments.showEarlier')}
          onPress={() => setPastRowCount(pastRowCount + PAST_PAGE_SIZE)}
        />
      )}
    </Screen>
  );
}
