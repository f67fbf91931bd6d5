import { appointmentFormSchema } from '@aydede/core/healthForms';
import { addDaysToDate, DAY_MS, MINUTE_MS, toEpochMs, toInstant } from '@aydede/core/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NoteInput } from '@/components/health/NoteInput';
import { RecordEditor } from '@/components/health/RecordEditor';
import { RecordLoader, type RecordFormProps } from '@/components/health/RecordLoader';
import { Field, InputRow, InstantRow, Notice, RowGroup, SelectRow } from '@/components/ui';
import { useClock, useToday } from '@/hooks/useClock';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatDuration } from '@/locales/format';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';

const REMIND_MINUTES_OPTIONS = [0, 30, 60, 120, 1440, 2880, 10_080];
const DEFAULT_REMIND_MINUTES = 120;

function AppointmentForm({ record }: RecordFormProps<'appointment'>) {
  const { t } = useTranslation(['health', 'common']);
  const { timeZone } = useBaby();
  const tomorrow = addDaysToDate(useToday(timeZone), 1);
  const form = useSchemaForm(() => appointmentFormSchema, {
    doctor: record?.doctor ?? '',
    at: record?.at ?? toInstant(toEpochMs(tomorrow, '10:00', timeZone)),
    remindMinutes: record?.remindMinutes ?? DEFAULT_REMIND_MINUTES,
    note: record?.note ?? '',
  });
  const [at, remindMinutes] = useWatch({ control: form.control, name: ['at', 'remindMinutes'] });
  const isUpcoming = useClock((nowMs) => Date.parse(at) > nowMs);
  const hasReminderPassed = useClock(
    (nowMs) => Date.parse(at) - remindMinutes * MINUTE_MS <= nowMs,
  );

  function formatLeadTime(leadMs: number): string {
    if (leadMs === 0) return t('appointments.atTheTime');
    const duration =
      leadMs < DAY_MS ? formatDuration(leadMs) : t('common:days', { count: leadMs / DAY_MS });
    return t('appointments.before', { duration });
  }

  const options = REMIND_MINUTES_OPTIONS.map((value) => ({
    value,
    label: formatLeadTime(value * MINUTE_MS),
  }));
  return (
    <RecordEditor
      kind="appointment"
      record={record}
      form={form}
      title={t(record ? 'appointments.edit' : 'appointments.add')}
      toDraft={(values, id) => ({ ...values, id })}
      hasReminder={() => !hasReminderPassed}
    >
      <RowGroup>
        <Field form={form} name="doctor">
          {(field) => (
            <InputRow {...field} label={t('appointments.doctor')} autoCapitalize="words" />
          )}
        </Field>
        <Field form={form} name="at">
          {({ ref, ...field }) => <InstantRow {...field} label={t('when')} timeZone={timeZone} />}
        </Field>
        <Field form={form} name="remindMinutes">
          {({ ref, ...field }) => (
            <SelectRow {...field} label={t('appointments.reminder')} options={options} />
          )}
        </Field>
      </RowGroup>
      {isUpcoming && hasReminderPassed && <Notice message={t('appointments.reminderPassed')} />}
      <Field form={form} name="note">
        {(field) => <NoteInput {...field} placeholder={t('appointments.notePlaceholder')} />}
      </Field>
    </RecordEditor>
  );
}

export function AppointmentEditorScreen({ route }: ScreenProps<'AppointmentEditor'>) {
  return (
    <RecordLoader kind="appointment" recordId={route.params.recordId} Form={AppointmentForm} />
  );
}
