import { createCustomVaccineFormSchema } from '@aydede/core/healthForms';
import { addDaysToDate } from '@aydede/core/time';
import { useTranslation } from 'react-i18next';
import { RecordEditor } from '@/components/health/RecordEditor';
import { RecordLoader, type RecordFormProps } from '@/components/health/RecordLoader';
import { DateRow, Field, InputRow, RowGroup, SwitchRow } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';

function VaccineForm({ record }: RecordFormProps<'vaccine'>) {
  const { t } = useTranslation(['health', 'common']);
  const { birthDate, timeZone } = useBaby();
  const today = useToday(timeZone);
  const form = useSchemaForm(() => createCustomVaccineFormSchema(birthDate, today), {
    name: record?.name ?? '',
    date: record ? (record.givenAt ?? addDaysToDate(birthDate, record.dueAgeDays)) : today,
    isGiven: record ? Boolean(record.givenAt) : true,
  });
  return (
    <RecordEditor
      kind="vaccine"
      record={record}
      form={form}
      title={t(record ? 'vaccines.edit' : 'vaccines.add')}
      toDraft={(values, id) => ({ ...values, id, code: id })}
      hasReminder={({ givenAt }) => givenAt === null}
    >
      <RowGroup>
        <Field form={form} name="name">
          {(field) => <InputRow {...field} label={t('vaccines.name')} />}
        </Field>
        <Field form={form} name="date">
          {({ ref, ...field }) => (
            <DateRow {...field} label={t('common:date')} initialValue={today} />
          )}
        </Field>
        <Field form={form} name="isGiven">
          {({ value, onChange }) => (
            <SwitchRow label={t('vaccines.isGiven')} value={value} onChange={onChange} />
          )}
        </Field>
      </RowGroup>
    </RecordEditor>
  );
}

export function VaccineEditorScreen({ route }: ScreenProps<'VaccineEditor'>) {
  return <RecordLoader kind="vaccine" recordId={route.params.recordId} Form={VaccineForm} />;
}
