import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text, ProgressBar } from '@/components/ui';
import { useStorageUsage } from '@/hooks/photos/useStorageUsage';
import { formatStorageUsage } from '@/locales/photoText';

export function StorageMeter() {
  const { t } = useTranslation('photos');
  const usage = useStorageUsage();
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{t('storage.title')}</Text>
        <Text variant="caption" tone="muted" testID="storage-usage">
          {formatStorageUsage(usage)}
        </Text>
      </View>
      <ProgressBar label={t('storage.title')} fraction={usage.usedBytes / usage.limitBytes} />
    </Card>
  );
}
