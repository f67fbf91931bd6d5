import { createDoseFormSchema } from '@aydede/core/healthForms';
import { toInstant } from '@aydede/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteInput } from '@/components/health/NoteInput';
import { RecordEditor } from '@/components/health/RecordEditor';
import { RecordLoader, type RecordFormProps } from '@/components/health/RecordLoader';
import { Field, InputRow, InstantRow, RowGroup } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';

function DoseForm({ record }: RecordFormProps<'dose'>) {
  const { t } = useTranslation('health');
  const { timeZone } = useBaby();
  const [openedAt] = useState(() => toInstant(Date.now()));
  const form = useSchemaForm(() => createDoseFormSchema(Date.now(), record?.at), {
    name: record?.name ?? '',
    dose: record?.dose ?? '',
    at: record?.at ?? openedAt,
    note: record?.note ?? '',
  });
  return (
    <RecordEditor
      kind="dose"
      record={record}
      form={form}
      title={t(record ? 'doses.edit' : 'doses.add')}
      toDraft={(values, id) => ({ ...record, ...values, id })}
    >
      <RowGroup>
        <Field form={form} name="name">
          {(field) => <InputRow {...field} label={t('medicines.name')} autoCorrect={false} />}
        </Field>
        <Field form={form} name="dose">
          {(field) => <InputRow {...field} label={t('medicines.dose')} autoCapitalize="none" />}
        </Field>
        <Field form={form} name="at">
          {({ ref, ...field }) => <InstantRow {...field} label={t('when')} timeZone={timeZone} />}
        </Field>
      </RowGroup>
      <Field form={form} name="note">
        {(field) => <NoteInput {...field} />}
      </Field>
    </RecordEditor>
  );
}

export function DoseEditorScreen({ route }: ScreenProps<'DoseEditor'>) {
  return <RecordLoader kind="dose" recordId={route.params.recordId} Form={DoseForm} />;
}
