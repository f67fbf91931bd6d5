import type { Listing } from '@aydede/core/market';
import { View } from 'react-native';
import { CachedImage } from '@/components/photos/CachedImage';
import { Icon } from '@/components/ui';
import { COLORS } from '@/constants/theme';

export function ListingThumbnail({ listing, size }: { listing: Listing; size: number }) {
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-xl bg-glass"
      style={{ width: size, height: size }}
    >
      {listing.photo ? (
        <CachedImage uri={listing.photo.thumbnailUrl} />
      ) : (
        <Icon
          name={listing.kind === 'wanted' ? 'search' : 'pricetag-outline'}
          size={size * 0.4}
          color={COLORS.muted}
        />
      )}
    </View>
  );
}
