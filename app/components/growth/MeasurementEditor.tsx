import { getCorrectedAge } from '@aydede/core/correctedAge';
import { MIN_STANDING_AGE_DAYS } from '@aydede/core/growth';
import { LENGTH_POSITIONS, type Measurement } from '@aydede/core/records';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WeightRow } from '@/components/babies/WeightRow';
import {
  Button,
  Card,
  DateRow,
  Field,
  InputRow,
  RowGroup,
  SelectRow,
  SubmitButton,
  Text,
  TextField,
} from '@/components/ui';
import { useMeasurementEditor, type MeasurementForm } from '@/hooks/growth/useMeasurementEditor';
import { useBaby } from '@/stores/babies';

function MeasurementRows({ form }: { form: MeasurementForm }) {
  const { t } = useTranslation(['trends', 'common']);
  const date = useWatch({ control: form.control, name: 'date' });
  const canStand = getCorrectedAge(useBaby(), date).ageDays >= MIN_STANDING_AGE_DAYS;
  const positionOptions = LENGTH_POSITIONS.map((value) => ({
    value,
    label: t(`editor.positions.${value}`),
  }));
  return (
    <RowGroup>
      <Field form={form} name="date">
        {(field) => <DateRow {...field} label={t('common:date')} initialValue={date} />}
      </Field>
      <Field form={form} name="weightKg">
        {(field) => <WeightRow {...field} label={t('growth.indicators.weight')} />}
      </Field>
      <Field form={form} name="lengthCm">
        {(field) => (
          <InputRow
            {...field}
            label={t('growth.indicators.length')}
            unit="cm"
            inputMode="decimal"
          />
        )}
      </Field>
      {canStand && (
        <Field form={form} name="lengthPosition">
          {(field) => (
            <SelectRow {...field} label={t('editor.position')} options={positionOptions} />
          )}
        </Field>
      )}
      <Field form={form} name="headCm">
        {(field) => <InputRow {...field} label={t('editor.head')} unit="cm" inputMode="decimal" />}
      </Field>
    </RowGroup>
  );
}

export function MeasurementEditor({
  storedMeasurement,
}: {
  storedMeasurement: Measurement | null;
}) {
  const { t } = useTranslation(['trends', 'common']);
  const { form, saveMeasurement, deleteMeasurement } = useMeasurementEditor(storedMeasurement);
  return (
    <Card padding="large" className="gap-3">
      <Text variant="caption" tone="muted">
        {t('editor.hint')}
      </Text>
      <MeasurementRows form={form} />
      <Field form={form} name="note">
        {(field) => <TextField {...field} multiline label={t('common:note')} />}
      </Field>
      <SubmitButton form={form} onSubmit={saveMeasurement} />
      {storedMeasurement && (
        <Button variant="plain" label={t('common:delete')} onPress={deleteMeasurement} />
      )}
    </Card>
  );
}
