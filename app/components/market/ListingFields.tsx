import { LISTING_SIZES, type ListingDetails, type ListingFormInput } from '@aydede/core/market';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, InputRow, RowGroup, SelectRow, Text, TextField, ValueRow } from '@/components/ui';
import { CitySheet } from './CitySheet';

export function ListingFields({
  form,
}: {
  form: UseFormReturn<ListingFormInput, unknown, ListingDetails>;
}) {
  const { t } = useTranslation(['market', 'common']);
  const kind = useWatch({ control: form.control, name: 'kind' });
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);
  const sizeOptions = LISTING_SIZES.map((value) => ({ value, label: t(`sizes.${value}`) }));
  return (
    <>
      <Field form={form} name="title">
        {(field) => (
          <TextField {...field} label={t('fields.title')} placeholder={t(`${kind}.titleHint`)} />
        )}
      </Field>
      <RowGroup>
        <Field form={form} name="size">
          {(field) => <SelectRow {...field} label={t('fields.size')} options={sizeOptions} />}
        </Field>
        {kind === 'sale' && (
          <View className="pb-2">
            <Field form={form} name="priceTry">
              {(field) => (
                <InputRow {...field} label={t('fields.price')} unit="TL" inputMode="numeric" />
              )}
            </Field>
            <Text variant="small" tone="muted">
              {t('fields.priceHint')}
            </Text>
          </View>
        )}
        <Field form={form} name="city">
          {({ value, error, onChange }) => (
            <>
              <ValueRow
                label={t('fields.city')}
                value={value || t('common:choose')}
                error={error}
                onPress={() => setIsCitySheetOpen(true)}
              />
              {isCitySheetOpen && (
                <CitySheet
                  value={value}
                  onChange={onChange}
                  onClose={() => setIsCitySheetOpen(false)}
                />
              )}
            </>
          )}
        </Field>
      </RowGroup>
      <Field form={form} name="description">
        {(field) => (
          <TextField
            {...field}
            multiline
            label={t('fields.description')}
            placeholder={t('common:optional')}
          />
        )}
      </Field>
    </>
  );
}
