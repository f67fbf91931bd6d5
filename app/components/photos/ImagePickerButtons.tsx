import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorText, Notice } from '@/components/ui';
import type { ImagePicker } from '@/hooks/photos/useImagePicker';
import { getServices } from '@/platform/services';
import { showErrorToast } from '@/stores/toast';

const ORIGIN_ICONS = { camera: 'camera', library: 'images' } as const;

export function ImagePickerButtons({ picker }: { picker: ImagePicker }) {
  const { t } = useTranslation(['photos', 'common']);
  const { activeOrigin, failure } = picker;
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {(['camera', 'library'] as const).map((origin) => (
          <View key={origin} className="flex-1">
            <Button
              variant="outline"
              icon={ORIGIN_ICONS[origin]}
              label={t(`picker.${origin}`)}
              isLoading={activeOrigin === origin}
              isDisabled={activeOrigin !== null}
              onPress={() => picker.pickImages(origin)}
            />
          </View>
        ))}
      </View>
      {failure === 'denied' ? (
        <Notice icon="camera-outline" message={t('picker.denied')}>
          <Button
            label={t('common:openSettings')}
            onPress={() => getServices().openSystemSettings().catch(showErrorToast)}
          />
        </Notice>
      ) : (
        <ErrorText message={failure && t(`picker.${failure}`)} />
      )}
    </View>
  );
}
