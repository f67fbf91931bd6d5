import { suggestKgFromGrams } from '@aydede/core/records';
import { parseDecimal } from '@aydede/core/text';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, InputRow } from '@/components/ui';
import { formatNumber } from '@/locales/format';

/** A weight input in kilograms that offers to convert a value typed in grams. */
export function WeightRow(props: ComponentProps<typeof InputRow>) {
  const { t } = useTranslation('babies');
  const suggestedKg = suggestKgFromGrams(parseDecimal(props.value));
  return (
    <>
      <InputRow unit="kg" inputMode="decimal" {...props} />
      {suggestedKg !== null && (
        <View className="items-end pb-2">
          <Chip
            label={t('useKilograms', { weight: formatNumber(suggestedKg, 3) })}
            onPress={() => props.onChange(formatNumber(suggestedKg, 3))}
          />
        </View>
      )}
    </>
  );
}
