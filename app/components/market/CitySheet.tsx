import { searchProvinces } from '@aydede/core/market';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList, Sheet, Text, TextField } from '@/components/ui';

interface CitySheetProps {
  value: string;
  /** Offers "All cities", whose value is the empty string. */
  isOptional?: boolean;
  onChange(city: string): void;
  onClose(): void;
}

export function CitySheet({ value, isOptional = false, onChange, onClose }: CitySheetProps) {
  const { t } = useTranslation('market');
  const [query, setQuery] = useState('');
  const options = searchProvinces(query).map((name) => ({ value: name, label: name }));
  if (isOptional && query === '') options.unshift({ value: '', label: t('filters.anyCity') });

  function selectCity(city: string) {
    onClose();
    onChange(city);
  }

  return (
    <Sheet title={t('fields.city')} onClose={onClose}>
      <TextField
        isLabelHidden
        label={t('searchCity')}
        placeholder={t('searchCity')}
        autoCorrect={false}
        value={query}
        onChange={setQuery}
      />
      {options.length > 0 ? (
        <OptionList
          label={t('fields.city')}
          options={options}
          value={value}
          onChange={selectCity}
        />
      ) : (
        <Text tone="muted">{t('noCity')}</Text>
      )}
    </Sheet>
  );
}
