import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { StorageMeter } from '@/components/photos/StorageMeter';
import { UploadNotice } from '@/components/photos/UploadNotice';
import { Button, EmptyState, QueryFallback, Screen } from '@/components/ui';
import { useDiaryPhotos } from '@/hooks/photos/useDiaryPhotos';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';

export function PhotosScreen({ navigation }: ScreenProps<'Photos'>) {
  const { t } = useTranslation('photos');
  const baby = useBaby();
  const { photos, isLoaded, refreshQuery } = useDiaryPhotos(baby.id);
  const header = (
    <View className="gap-3">
      <StorageMeter />
      <UploadNotice />
      {photos.length === 0 &&
        (isLoaded ? (
          <EmptyState
            icon="images"
            title={t('empty.title')}
            message={t('empty.message', { name: baby.name })}
          />
        ) : (
          <QueryFallback query={refreshQuery} />
        ))}
    </View>
  );
  return (
    <Screen title={t('title')} isScrollable={false}>
      <PhotoGrid photos={photos} header={header} />
      <View className="pb-3">
        <Button
          icon="add"
          label={t('add.title')}
          onPress={() => navigation.navigate('AddPhotos')}
        />
      </View>
    </Screen>
  );
}
