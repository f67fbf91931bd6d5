import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { CachedImage } from './CachedImage';

export function RemovableImage({ uri, onRemove }: { uri: string; onRemove(): void }) {
  const { t } = useTranslation('photos');
  return (
    <View className="aspect-square w-[31%] overflow-hidden rounded-xl bg-glass">
      <CachedImage uri={uri} />
      <View className="absolute right-0 top-0 rounded-bl-xl bg-scrim">
        <IconButton icon="close" label={t('picker.remove')} onPress={onRemove} />
      </View>
    </View>
  );
}
