import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip, Notice, ProgressBar } from '@/components/ui';
import { STORAGE_EXCEEDED_CODE } from '@/data/photos/uploadPhotos';
import { getUploadQueue } from '@/data/photos/uploadQueue';
import { usePhotoUploads } from '@/hooks/photos/useDiaryPhotos';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

export function UploadNotice() {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useNavigation();
  const queue = getUploadQueue(useAccount());
  const uploads = usePhotoUploads(useBaby().id);
  const fraction = useStore(queue.store, ({ progress }) => progress);
  const failureCodes = uploads.flatMap(({ failureCode }) => failureCode ?? []);
  if (uploads.length === 0) return null;

  if (failureCodes.length === 0) {
    const message = t(fraction > 0 ? 'upload.sending' : 'upload.waiting', {
      count: uploads.length,
    });
    return (
      <Notice icon="cloud-upload-outline" message={message}>
        <ProgressBar label={t('upload.progress')} fraction={fraction} />
      </Notice>
    );
  }

  const isStorageFull = failureCodes.includes(STORAGE_EXCEEDED_CODE);
  return (
    <Notice
      icon="alert-circle-outline"
      message={t(isStorageFull ? 'upload.storageFull' : 'upload.refused', {
        count: failureCodes.length,
      })}
    >
      <View className="flex-row flex-wrap gap-2">
        {isStorageFull && (
          <Chip
            isSelected
            label={t('upload.getSpace')}
            onPress={() => navigation.navigate('Paywall', { quota: 'storage' })}
          />
        )}
        <Chip
          label={t('common:retry')}
          onPress={() => queue.retryUploads().catch(showErrorToast)}
        />
      </View>
    </Notice>
  );
}
