import type { Listing } from '@aydede/core/market';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/social/PagedList';
import { EmptyState } from '@/components/ui';
import { usePagedQuery } from '@/hooks/social/useRemoteQuery';
import { ListingCard } from './ListingCard';

export function OwnListings() {
  const { t } = useTranslation('market');
  const query = usePagedQuery<Listing>('/me/listings', 'listings');
  return (
    <PagedList
      query={query}
      renderItem={(listing) => <ListingCard listing={listing} />}
      emptyState={<EmptyState icon="pricetags" message={t('noOwnListings')} />}
    />
  );
}
