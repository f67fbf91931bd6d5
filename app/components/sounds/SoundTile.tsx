import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { GLASS_CLASSES, IconDisc, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { SOUNDS, type SoundId } from '@/data/sounds/soundCatalog';
import { playSound, stopSound } from '@/data/sounds/soundPlayer';
import { useSoundsStore } from '@/stores/sounds';
import { showErrorToast } from '@/stores/toast';

export function SoundTile({ soundId }: { soundId: SoundId }) {
  const { t } = useTranslation('sounds');
  const isPlaying = useSoundsStore((state) => state.soundId === soundId && !state.isPaused);
  const name = t(`names.${soundId}`);

  async function startPlayback() {
    try {
      await playSound(soundId);
    } catch (error) {
      stopSound();
      showErrorToast(error);
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={t(isPlaying ? 'stop' : 'play', { name })}
      testID="sound-tile"
      onPress={isPlaying ? stopSound : startPlayback}
      className={`grow basis-[40%] items-center gap-2 p-4 active:opacity-70 ${isPlaying ? 'rounded-card border border-white bg-white' : GLASS_CLASSES}`}
    >
      <IconDisc name={isPlaying ? 'stop' : SOUNDS[soundId].icon} size={48} color={COLORS.sleep} />
      <Text variant="tileTitle" tone={isPlaying ? 'purple' : 'default'} className="text-center">
        {name}
      </Text>
    </Pressable>
  );
}
