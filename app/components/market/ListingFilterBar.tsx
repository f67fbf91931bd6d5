import { LISTING_SIZES } from '@aydede/core/market';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, OptionList, Sheet, type Option } from '@/components/ui';
import { formatPrice } from '@/locales/listingText';
import { CitySheet } from './CitySheet';

const PRICE_LIMITS_TRY = [0, 100, 250, 500, 1000, 2500, 5000, 10_000];

type FilterName = 'city' | 'size' | 'maxPriceTry';

/** Query parameters of `GET /listings`. */
export type ListingFilters = Partial<Record<FilterName, string>>;

interface ListingFilterBarProps {
  filters: ListingFilters;
  hasPriceFilter: boolean;
  onChange(filters: ListingFilters): void;
}

export function ListingFilterBar({ filters, hasPriceFilter, onChange }: ListingFilterBarProps) {
  const { t } = useTranslation('market');
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const closeSheet = () => setOpenFilter(null);
  const sizeOptions = LISTING_SIZES.map((value) => ({ value, label: t(`sizes.${value}`) }));
  const priceOptions = PRICE_LIMITS_TRY.map((limit) => ({
    value: String(limit),
    label: limit === 0 ? t('free') : t('filters.upTo', { price: formatPrice(limit) }),
  }));

  function setFilter(name: FilterName, value: string) {
    closeSheet();
    onChange({ ...filters, [name]: value || undefined });
  }

  function renderFilter(name: FilterName, label: string, options: Option<string>[]) {
    const selectedOption = options.find(({ value }) => value === filters[name]);
    return (
      <>
        <Chip
          icon="chevron-down"
          label={selectedOption?.label ?? label}
          isSelected={selectedOption !== undefined}
          onPress={() => setOpenFilter(name)}
        />
        {openFilter === name && (
          <Sheet title={label} onClose={closeSheet}>
            <OptionList
              label={label}
              options={[{ value: '', label: t('filters.any') }, ...options]}
              value={filters[name] ?? ''}
              onChange={(value) => setFilter(name, value)}
            />
          </Sheet>
        )}
      </>
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        icon="location-outline"
        label={filters.city ?? t('fields.city')}
        isSelected={filters.city !== undefined}
        onPress={() => setOpenFilter('city')}
      />
      {openFilter === 'city' && (
        <CitySheet
          isOptional
          value={filters.city ?? ''}
          onChange={(city) => setFilter('city', city)}
          onClose={closeSheet}
        />
      )}
      {renderFilter('size', t('fields.size'), sizeOptions)}
      {hasPriceFilter && renderFilter('maxPriceTry', t('fields.price'), priceOptions)}
    </View>
  );
}
