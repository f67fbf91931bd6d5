import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SoundControls } from '@/components/sounds/SoundControls';
import { SoundTile } from '@/components/sounds/SoundTile';
import { Screen, Text } from '@/components/ui';
import { SOUND_IDS } from '@/data/sounds/soundCatalog';

export function SoundsScreen() {
  const { t } = useTranslation('sounds');
  return (
    <Screen title={t('title')}>
      <View className="flex-row flex-wrap gap-3">
        {SOUND_IDS.map((soundId) => (
          <SoundTile key={soundId} soundId={soundId} />
        ))}
      </View>
      <SoundControls />
      <Text variant="caption" tone="muted">
        {t('advice')}
      </Text>
    </Screen>
  );
}
