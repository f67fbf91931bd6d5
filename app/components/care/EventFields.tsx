import { DETAIL_FIELDS, inferEndDate, inferStartDate } from '@aydede/core/care';
import {
  DIAPER_TYPES,
  FEED_SIDES,
  MILK_TYPES,
  hasTimer,
  type CareEventType,
} from '@aydede/core/records';
import { useTranslation } from 'react-i18next';
import { Field, InputRow, InstantRow, RowGroup, SelectRow } from '@/components/ui';
import type { EventForm } from '@/hooks/care/useEventEditor';
import { useBaby } from '@/stores/babies';

export function EventFields({ form, type }: { form: EventForm; type: CareEventType }) {
  const { t } = useTranslation('care');
  const { timeZone } = useBaby();
  const fields = DETAIL_FIELDS[type];
  const sideOptions = FEED_SIDES.map((value) => ({
    value,
    label: t(`sides.${value}`),
  }));
  const milkOptions = MILK_TYPES.map((value) => ({
    value,
    label: t(`milks.${value}`),
  }));
  const diaperOptions = DIAPER_TYPES.map((value) => ({ value, label: t(`diapers.${value}`) }));
  return (
    <RowGroup>
      <Field form={form} name="startAt">
        {(field) => (
          <InstantRow
            {...field}
            label={t(hasTimer({ type }) ? 'editor.started' : 'editor.time')}
            timeZone={timeZone}
            inferDate={(time) =>
              inferStartDate(Date.parse(field.value), time, Date.now(), timeZone)
            }
          />
        )}
      </Field>
      {fields.includes('endAt') && (
        <Field form={form} name="endAt">
          {(field) => (
            <InstantRow
              {...field}
              label={t('editor.ended')}
              placeholder={t('editor.stillRunning')}
              timeZone={timeZone}
              inferDate={(time) =>
                inferEndDate(Date.parse(form.getValues('startAt')), time, timeZone)
              }
            />
          )}
        </Field>
      )}
      {fields.includes('amountMl') && (
        <Field form={form} name="amountMl">
          {(field) => (
            <InputRow
              {...field}
              label={t('editor.amount')}
              unit="ml"
              inputMode="numeric"
              selectTextOnFocus
            />
          )}
        </Field>
      )}
      {fields.includes('side') && (
        <Field form={form} name="side">
          {(field) => <SelectRow {...field} label={t('editor.side')} options={sideOptions} />}
        </Field>
      )}
      {fields.includes('milk') && (
        <Field form={form} name="milk">
          {(field) => <SelectRow {...field} label={t('editor.milk')} options={milkOptions} />}
        </Field>
      )}
      {fields.includes('food') && (
        <Field form={form} name="food">
          {(field) => <InputRow {...field} label={t('editor.food')} />}
        </Field>
      )}
      {fields.includes('diaper') && (
        <Field form={form} name="diaper">
          {(field) => <SelectRow {...field} label={t('editor.diaper')} options={diaperOptions} />}
        </Field>
      )}
    </RowGroup>
  );
}
