import { MAX_TITLE_LENGTH, type Listing, type ListingKind } from '@aydede/core/market';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/social/PagedList';
import { EmptyState, TextField } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/market/useDebouncedValue';
import { usePagedQuery } from '@/hooks/social/useRemoteQuery';
import { ListingCard } from './ListingCard';
import { ListingFilterBar, type ListingFilters } from './ListingFilterBar';

const SEARCH_DELAY_MS = 250;

export function ListingSearch({ kind }: { kind: ListingKind }) {
  const { t } = useTranslation('market');
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<ListingFilters>({});
  const hasPrices = kind === 'sale';
  const criteria = {
    ...filters,
    maxPriceTry: hasPrices ? filters.maxPriceTry : undefined,
    search: useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS),
  };
  const query = usePagedQuery<Listing>('/listings', 'listings', { params: { ...criteria, kind } });
  const isFiltered = Object.values(criteria).some(Boolean);

  const header = (
    <View className="gap-2 pb-3">
      <TextField
        isLabelHidden
        label={t('search')}
        placeholder={t('search')}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={MAX_TITLE_LENGTH}
        value={searchText}
        onChange={setSearchText}
      />
      <ListingFilterBar filters={filters} hasPriceFilter={hasPrices} onChange={setFilters} />
    </View>
  );
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={(listing) => <ListingCard listing={listing} />}
      emptyState={
        <EmptyState icon="pricetags" message={t(isFiltered ? 'noMatches' : `${kind}.empty`)} />
      }
    />
  );
}
