import type { ReviewItem } from '@aydede/core/moderation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CachedImage } from '@/components/photos/CachedImage';
import { Badge } from '@/components/social/Badge';
import { Button, Card, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useRemoteAction } from '@/hooks/social/useRemoteAction';

export function ReviewCard({ item }: { item: ReviewItem }) {
  const { t } = useTranslation('community');
  const { runAction, isPending } = useRemoteAction();
  const path = `/moderation/${item.kind}/${item.id}`;
  const reasonLabels = [...new Set(item.reasons)].map((reason) => t(`report.reasons.${reason}`));
  return (
    <Card testID="review-card" className="mb-3 gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">{t(`review.kinds.${item.kind}`)}</Text>
        {item.hidden && <Badge icon="eye-off" label={t('review.hidden')} color={COLORS.feed} />}
      </View>
      {item.photo && (
        <View className="aspect-square overflow-hidden rounded-xl">
          <CachedImage uri={item.photo.url} contentFit="contain" />
        </View>
      )}
      <Text>{item.text}</Text>
      <Text variant="caption" tone="muted">
        {[t('review.reportCount', { count: item.reasons.length }), ...reasonLabels].join(' · ')}
      </Text>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button
            variant="outline"
            label={t(item.hidden ? 'review.restore' : 'review.keep')}
            isDisabled={isPending}
            onPress={() => runAction((api) => api.post(`${path}/restore`, {}))}
          />
        </View>
        <View className="flex-1">
          <Button
            variant="danger"
            label={t('review.remove')}
            isDisabled={isPending}
            onPress={() =>
              runAction((api) => api.delete(path), t('review.removal', { returnObjects: true }))
            }
          />
        </View>
      </View>
    </Card>
  );
}
