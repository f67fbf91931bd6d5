import { DEFAULT_TIME_ZONE } from '@aydede/core/auth';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ChipGroup,
  DateRow,
  ErrorText,
  Field,
  InputRow,
  RowGroup,
  SelectRow,
  Text,
} from '@/components/ui';
import type { BabyForm } from '@/hooks/babies/useBabyForm';
import { useToday } from '@/hooks/useClock';
import { getDeviceTimeZone } from '@/platform/deviceTimeZone';
import { WeightRow } from './WeightRow';

export function BabyFields({ form }: { form: BabyForm }) {
  const { t } = useTranslation('babies');
  const savedTimeZone = form.formState.defaultValues?.timeZone ?? DEFAULT_TIME_ZONE;
  const today = useToday(savedTimeZone);
  const timeZones = [...new Set([savedTimeZone, getDeviceTimeZone(), DEFAULT_TIME_ZONE])];
  const timeZoneOptions = timeZones.map((value) => ({
    value,
    label: value.replace(/.*\//, '').replaceAll('_', ' '),
  }));
  const sexOptions = (['f', 'm'] as const).map((value) => ({ value, label: t(`sexes.${value}`) }));
  return (
    <RowGroup>
      <Field form={form} name="name">
        {(field) => (
          <InputRow {...field} label={t('name')} autoCapitalize="words" autoCorrect={false} />
        )}
      </Field>
      <Field form={form} name="birthDate">
        {(field) => <DateRow {...field} label={t('birthDate')} initialValue={today} />}
      </Field>
      <Field form={form} name="sex">
        {(field) => (
          <View className="py-2">
            <View className="flex-row items-center justify-between gap-3">
              <Text variant="strong">{t('sex')}</Text>
              <ChipGroup {...field} label={t('sex')} options={sexOptions} />
            </View>
            <ErrorText message={field.error} />
          </View>
        )}
      </Field>
      <View className="pt-3">
        <Text variant="caption" tone="muted">
          {t('optionalFields')}
        </Text>
        <Field form={form} name="birthWeightKg">
          {(field) => <WeightRow {...field} label={t('birthWeight')} />}
        </Field>
      </View>
      <Field form={form} name="birthLengthCm">
        {(field) => <InputRow {...field} label={t('birthLength')} unit="cm" inputMode="decimal" />}
      </Field>
      <Field form={form} name="dueDate">
        {(field) => (
          <DateRow
            {...field}
            label={t('dueDate')}
            initialValue={form.getValues('birthDate') ?? today}
            onClear={() => field.onChange(null)}
          />
        )}
      </Field>
      {timeZones.length > 1 && (
        <Field form={form} name="timeZone">
          {(field) => <SelectRow {...field} label={t('timeZone')} options={timeZoneOptions} />}
        </Field>
      )}
    </RowGroup>
  );
}
