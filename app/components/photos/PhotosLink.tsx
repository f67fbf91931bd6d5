import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui';
import { usePhotoUploads } from '@/hooks/photos/useDiaryPhotos';
import { useStorageUsage } from '@/hooks/photos/useStorageUsage';
import { formatStorageUsage } from '@/locales/photoText';
import { useBaby } from '@/stores/babies';

export function PhotosLink() {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const uploadCount = usePhotoUploads(useBaby().id).length;
  const usage = useStorageUsage();
  const idleSubtitle = usage.usedBytes > 0 ? formatStorageUsage(usage) : t('linkHint');
  return (
    <LinkCard
      icon="images"
      title={t('title')}
      subtitle={uploadCount > 0 ? t('upload.waitingCount', { count: uploadCount }) : idleSubtitle}
      onPress={() => navigation.navigate('Photos')}
    />
  );
}
