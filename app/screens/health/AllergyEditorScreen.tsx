import { SEVERITY_LABELS } from '@aydede/core/emergency';
import { allergyFormSchema } from '@aydede/core/healthForms';
import { ALLERGY_SEVERITIES } from '@aydede/core/records';
import { useTranslation } from 'react-i18next';
import { RecordEditor } from '@/components/health/RecordEditor';
import { RecordLoader, type RecordFormProps } from '@/components/health/RecordLoader';
import { Field, InputRow, RowGroup, SelectRow } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLanguage } from '@/locales/i18n';
import type { ScreenProps } from '@/navigation/routes';

function AllergyForm({ record }: RecordFormProps<'allergy'>) {
  const { t } = useTranslation('health');
  const language = useLanguage();
  const form = useSchemaForm(() => allergyFormSchema, {
    substance: record?.substance ?? '',
    severity: record?.severity,
  });
  const options = ALLERGY_SEVERITIES.map((value) => ({
    value,
    label: SEVERITY_LABELS[value][language],
  }));
  return (
    <RecordEditor
      kind="allergy"
      record={record}
      form={form}
      title={t(record ? 'allergies.edit' : 'allergies.add')}
      toDraft={(values, id) => ({ ...values, id })}
    >
      <RowGroup>
        <Field form={form} name="substance">
          {(field) => <InputRow {...field} label={t('allergies.substance')} />}
        </Field>
        <Field form={form} name="severity">
          {({ ref, ...field }) => (
            <SelectRow {...field} label={t('allergies.severity')} options={options} />
          )}
        </Field>
      </RowGroup>
    </RecordEditor>
  );
}

export function AllergyEditorScreen({ route }: ScreenProps<'AllergyEditor'>) {
  return <RecordLoader kind="allergy" recordId={route.params.recordId} Form={AllergyForm} />;
}
