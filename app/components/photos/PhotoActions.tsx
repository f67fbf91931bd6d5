import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { deleteDiaryPhoto, isUploaded, type DiaryPhoto } from '@/data/photos/diaryPhotos';
import { getServices } from '@/platform/services';
import { requestConfirmation } from '@/stores/dialog';
import { useAccount } from '@/stores/session';
import { showErrorToast, showToast } from '@/stores/toast';

const SHARED_FILE = { fileName: 'aydede.jpg', mimeType: 'image/jpeg', headers: {} };

export function PhotoActions({ photo }: { photo: DiaryPhoto }) {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useNavigation();
  const account = useAccount();
  const { id: photoId, caption, takenAt } = photo;
  const sharing = useMutation({
    mutationFn: (url: string) => getServices().exportFiles.shareDownload({ ...SHARED_FILE, url }),
    onError: () => showToast({ message: t('viewer.shareFailed'), isError: true }),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteDiaryPhoto(account, photo).catch(showErrorToast);
  }

  return (
    <View className="flex-row gap-4">
      <IconButton
        icon="share-outline"
        label={t('common:share')}
        isDisabled={!isUploaded(photo) || sharing.isPending}
        onPress={() => isUploaded(photo) && sharing.mutate(photo.url)}
      />
      <IconButton
        icon="create-outline"
        label={t('common:edit')}
        onPress={() => navigation.navigate('EditPhoto', { photoId, caption, takenAt })}
      />
      <IconButton icon="trash-outline" label={t('common:delete')} onPress={confirmDeletion} />
    </View>
  );
}
