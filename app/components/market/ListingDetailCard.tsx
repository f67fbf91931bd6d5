import type { Listing } from '@aydede/core/market';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CachedImage } from '@/components/photos/CachedImage';
import { Card, RowGroup, Text, ValueRow } from '@/components/ui';
import { formatSentAt, formatUserName } from '@/locales/socialText';
import { ListingPrice } from './ListingPrice';

export function ListingDetailCard({ listing }: { listing: Listing }) {
  const { t } = useTranslation('market');
  return (
    <Card padding="none" className="overflow-hidden">
      {listing.photo && (
        <View accessible role="img" aria-label={listing.title} className="aspect-[4/3] bg-panel">
          <CachedImage uri={listing.photo.url} contentFit="contain" />
        </View>
      )}
      <View className="gap-1 px-4 pt-4">
        <Text variant="headline" role="heading">
          {listing.title}
        </Text>
        <Text variant="caption" tone="muted">
          {formatUserName(listing.seller)} · {formatSentAt(listing.createdAt)}
        </Text>
        <ListingPrice listing={listing} variant="monoLarge" />
        {listing.description !== '' && <Text selectable>{listing.description}</Text>}
        <RowGroup>
          {listing.size !== 'none' && (
            <ValueRow label={t('fields.size')} value={t(`sizes.${listing.size}`)} />
          )}
          <ValueRow label={t('fields.city')} value={listing.city} />
        </RowGroup>
      </View>
    </Card>
  );
}
