import { captionFormSchema } from '@aydede/core/photos';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ImagePickerButtons } from '@/components/photos/ImagePickerButtons';
import { RemovableImage } from '@/components/photos/RemovableImage';
import { Card, Field, Screen, SubmitButton, Text, TextField } from '@/components/ui';
import { addDiaryPhotos, type SelectedImage } from '@/data/photos/diaryPhotos';
import { toJpegDataUri } from '@/data/photos/imageSource';
import { useImagePicker } from '@/hooks/photos/useImagePicker';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';

const MAX_SELECTION_COUNT = 30;

export function AddPhotosScreen() {
  const { t } = useTranslation(['photos', 'common']);
  const account = useAccount();
  const baby = useBaby();
  const [images, setImages] = useState<SelectedImage[]>([]);
  const picker = useImagePicker(MAX_SELECTION_COUNT, (image) =>
    setImages((current) => [...current, image]),
  );
  const form = useSchemaForm(() => captionFormSchema, { caption: '' });
  const leaveScreen = useDiscardGuard(images.length > 0);

  async function savePhotos({ caption }: { caption: string }) {
    await addDiaryPhotos(account, baby, images, caption);
    leaveScreen();
  }

  return (
    <Screen title={t('add.title')}>
      <Card className="gap-4">
        <Text tone="muted">{t('add.hint')}</Text>
        <ImagePickerButtons picker={picker} />
        {images.length > 0 && (
          <>
            <View className="flex-row flex-wrap gap-2">
              {images.map((image) => (
                <RemovableImage
                  key={image.id}
                  uri={toJpegDataUri(image.thumbnailBase64)}
                  onRemove={() =>
                    setImages((current) => current.filter(({ id }) => id !== image.id))
                  }
                />
              ))}
            </View>
            <Field form={form} name="caption">
              {(field) => (
                <TextField
                  {...field}
                  multiline
                  label={t('caption')}
                  placeholder={t('common:optional')}
                />
              )}
            </Field>
            {picker.activeOrigin === null && <SubmitButton form={form} onSubmit={savePhotos} />}
          </>
        )}
      </Card>
    </Screen>
  );
}
