import { medicationFormSchema } from '@aydede/core/healthForms';
import { useTranslation } from 'react-i18next';
import { DoseTimesField } from '@/components/health/DoseTimesField';
import { RecordEditor } from '@/components/health/RecordEditor';
import { RecordLoader, type RecordFormProps } from '@/components/health/RecordLoader';
import { DateRow, Field, InputRow, RowGroup } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';

function MedicationForm({ record }: RecordFormProps<'medication'>) {
  const { t } = useTranslation('health');
  const today = useToday(useBaby().timeZone);
  const form = useSchemaForm(() => medicationFormSchema, {
    name: record?.name ?? '',
    dose: record?.dose ?? '',
    times: record?.times ?? [],
    startDate: record?.startDate ?? today,
    endDate: record?.endDate ?? null,
  });
  return (
    <RecordEditor
      kind="medication"
      record={record}
      form={form}
      title={t(record ? 'medicines.edit' : 'medicines.add')}
      toDraft={(values, id) => ({ ...values, id })}
      hasReminder={({ times }) => times.length > 0}
    >
      <RowGroup>
        <Field form={form} name="name">
          {(field) => <InputRow {...field} label={t('medicines.name')} autoCorrect={false} />}
        </Field>
        <Field form={form} name="dose">
          {(field) => (
            <InputRow
              {...field}
              label={t('medicines.dose')}
              placeholder={t('medicines.dosePlaceholder')}
              autoCapitalize="none"
            />
          )}
        </Field>
        <Field form={form} name="times">
          {({ value, onChange }) => <DoseTimesField value={value} onChange={onChange} />}
        </Field>
        <Field form={form} name="startDate">
          {({ ref, ...field }) => (
            <DateRow {...field} label={t('medicines.startDate')} initialValue={today} />
          )}
        </Field>
        <Field form={form} name="endDate">
          {({ ref, ...field }) => (
            <DateRow
              {...field}
              label={t('medicines.endDate')}
              initialValue={today}
              onClear={() => field.onChange(null)}
            />
          )}
        </Field>
      </RowGroup>
    </RecordEditor>
  );
}

export function MedicationEditorScreen({ route }: ScreenProps<'MedicationEditor'>) {
  return <RecordLoader kind="medication" recordId={route.params.recordId} Form={MedicationForm} />;
}
