import type { Listing } from '@aydede/core/market';
import { useTranslation } from 'react-i18next';
import { ContactButton } from '@/components/market/ContactButton';
import { ListingDetailCard } from '@/components/market/ListingDetailCard';
import { ListingMenu } from '@/components/market/ListingMenu';
import { SellerActions } from '@/components/market/SellerActions';
import { QueryFallback, Screen } from '@/components/ui';
import { useRemoteQuery } from '@/hooks/social/useRemoteQuery';
import type { ScreenProps } from '@/navigation/routes';

export function ListingScreen({ route }: ScreenProps<'Listing'>) {
  const { t } = useTranslation('market');
  const query = useRemoteQuery<Listing>(`/listings/${route.params.listingId}`);
  const listing = query.data;
  return (
    <Screen
      title={t('listing')}
      headerAction={
        listing && !listing.isOwn && <ListingMenu listing={listing} otherUser={listing.seller} />
      }
    >
      {listing ? (
        <>
          <ListingDetailCard listing={listing} />
          {listing.isOwn ? (
            <SellerActions listing={listing} />
          ) : (
            <ContactButton listing={listing} />
          )}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
