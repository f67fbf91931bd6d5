import { getLocalDate } from '@aydede/core/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconDisc } from '@/components/ui';
import { isUploaded, type DiaryPhoto } from '@/data/photos/diaryPhotos';
import { formatDate } from '@/locales/format';
import { CachedImage } from './CachedImage';

export function PhotoTile({ photo, timeZone }: { photo: DiaryPhoto; timeZone: string }) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const labelParts = [
    photo.caption || t('photo'),
    formatDate(getLocalDate(Date.parse(photo.takenAt), timeZone)),
  ];
  if (!isUploaded(photo)) labelParts.push(t('upload.pending'));
  return (
    <Pressable
      role="button"
      testID="photo-tile"
      aria-label={labelParts.join(', ')}
      onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
      className="aspect-square flex-1 overflow-hidden rounded-xl bg-glass active:opacity-70"
    >
      <CachedImage uri={photo.thumbnailUrl} />
      {!isUploaded(photo) && (
        <View className="absolute bottom-1.5 right-1.5">
          <IconDisc name={photo.failureCode ? 'alert' : 'cloud-upload'} size={28} />
        </View>
      )}
    </Pressable>
  );
}
