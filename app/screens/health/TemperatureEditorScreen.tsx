import { celsiusInputSchema, createTemperatureFormSchema } from '@aydede/core/healthForms';
import { toInstant } from '@aydede/core/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NoteInput } from '@/components/health/NoteInput';
import { RecordEditor } from '@/components/health/RecordEditor';
import { RecordLoader, type RecordFormProps } from '@/components/health/RecordLoader';
import { TemperatureBanner } from '@/components/health/TemperatureBanner';
import { Field, InputRow, InstantRow, RowGroup } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatNumber } from '@/locales/format';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';

function TemperatureForm({ record }: RecordFormProps<'temperature'>) {
  const { t } = useTranslation('health');
  const { timeZone } = useBaby();
  const [openedAt] = useState(() => toInstant(Date.now()));
  const form = useSchemaForm(() => createTemperatureFormSchema(Date.now(), record?.at), {
    celsius: record ? formatNumber(record.celsius, 2) : '',
    at: record?.at ?? openedAt,
    note: record?.note ?? '',
  });
  const [celsiusText, at, note] = useWatch({
    control: form.control,
    name: ['celsius', 'at', 'note'],
  });
  return (
    <RecordEditor
      kind="temperature"
      record={record}
      form={form}
      title={t(record ? 'temperature.edit' : 'temperature.add')}
      toDraft={(values, id) => ({ ...values, id })}
    >
      <RowGroup>
        <Field form={form} name="celsius">
          {(field) => (
            <InputRow
              {...field}
              label={t('temperature.title')}
              unit="°C"
              inputMode="decimal"
              autoFocus={!record}
            />
          )}
        </Field>
        <Field form={form} name="at">
          {({ ref, ...field }) => <InstantRow {...field} label={t('when')} timeZone={timeZone} />}
        </Field>
      </RowGroup>
      <TemperatureBanner
        celsius={celsiusInputSchema.safeParse(celsiusText).data}
        at={at}
        note={note}
      />
      <Field form={form} name="note">
        {(field) => <NoteInput {...field} />}
      </Field>
    </RecordEditor>
  );
}

export function TemperatureEditorScreen({ route }: ScreenProps<'TemperatureEditor'>) {
  return (
    <RecordLoader kind="temperature" recordId={route.params.recordId} Form={TemperatureForm} />
  );
}
