import { getLocalDate } from '@aydede/core/time';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhotoActions } from '@/components/photos/PhotoActions';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { IconButton, Text } from '@/components/ui';
import { useDiaryPhotos } from '@/hooks/photos/useDiaryPhotos';
import { usePhotoIndex } from '@/hooks/photos/usePhotoIndex';
import { formatDate } from '@/locales/format';
import { formatAgeInPhoto } from '@/locales/photoText';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation(['photos', 'common']);
  const insets = useSafeAreaInsets();
  const baby = useBaby();
  const { photos } = useDiaryPhotos(baby.id);
  const [index, setIndex] = usePhotoIndex(photos, route.params.photoId);
  const photo = photos[index];
  const orderKey = useMemo(() => photos.map(({ id }) => id).join(), [photos]);

  useEffect(() => {
    if (photos.length === 0) navigation.popTo('Photos');
  }, [photos.length, navigation]);

  if (!photo) return null;
  const date = getLocalDate(Date.parse(photo.takenAt), baby.timeZone);
  return (
    <View
      className="flex-1 bg-sky-top"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="min-h-14 flex-row items-center pl-1 pr-12">
        <IconButton icon="close" label={t('common:close')} onPress={navigation.goBack} />
        <View aria-live="polite" className="flex-1 items-center">
          <Text variant="strong" role="heading">
            {formatDate(date)}
          </Text>
          <Text variant="small" tone="muted">
            {formatAgeInPhoto(baby, date)}
          </Text>
        </View>
      </View>
      {/* A new order remounts the gallery, which would otherwise report its old index. */}
      <PhotoGallery key={orderKey} photos={photos} index={index} onIndexChange={setIndex} />
      <ScrollView
        className="max-h-28 min-h-12 shrink-0 grow-0"
        contentContainerClassName="px-4 py-3"
      >
        <Text className="text-center">{photo.caption}</Text>
      </ScrollView>
      <View className="flex-row items-center justify-between px-2 pb-2">
        <IconButton
          icon="chevron-back"
          label={t('viewer.newer')}
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <PhotoActions photo={photo} />
        <IconButton
          icon="chevron-forward"
          label={t('viewer.older')}
          isDisabled={index === photos.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </View>
    </View>
  );
}
