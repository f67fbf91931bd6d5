import type { Listing } from '@aydede/core/market';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/social/Badge';
import { Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { formatListingPrice } from '@/locales/listingText';

/** The price, with a badge if the listing is sold or hidden. */
export function ListingPrice({
  listing,
  variant = 'mono',
}: {
  listing: Listing;
  variant?: 'mono' | 'monoLarge';
}) {
  const { t } = useTranslation(['market', 'community']);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Text variant={variant}>{formatListingPrice(listing)}</Text>
      {listing.status === 'sold' && (
        <Badge icon="checkmark" label={t(`${listing.kind}.closed`)} color={COLORS.diaper} />
      )}
      {listing.hidden && (
        <Badge icon="eye-off" label={t('community:underReview')} color={COLORS.feed} />
      )}
    </View>
  );
}
