import type { Listing } from '@aydede/core/market';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GLASS_CLASSES, Text } from '@/components/ui';
import { ListingPrice } from './ListingPrice';
import { ListingThumbnail } from './ListingThumbnail';

export function ListingCard({
  listing,
  isCompact = false,
}: {
  listing: Listing;
  isCompact?: boolean;
}) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { size, city } = listing;
  return (
    <Pressable
      role="button"
      testID="listing-card"
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
      className={`${GLASS_CLASSES} flex-row items-center gap-3 p-2.5 active:opacity-70`}
    >
      <ListingThumbnail listing={listing} size={isCompact ? 48 : 92} />
      <View className="flex-1 gap-0.5">
        <Text variant="tileTitle" numberOfLines={isCompact ? 1 : 2}>
          {listing.title}
        </Text>
        {!isCompact && (
          <Text variant="caption" tone="muted">
            {size === 'none' ? city : `${t(`sizes.${size}`)} · ${city}`}
          </Text>
        )}
        <ListingPrice listing={listing} />
      </View>
    </Pressable>
  );
}
