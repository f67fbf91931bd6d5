import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui';
import { useSoundsStore } from '@/stores/sounds';

export function SoundsLink() {
  const { t } = useTranslation('sounds');
  const navigation = useNavigation();
  const playingId = useSoundsStore(({ soundId, isPaused }) => (isPaused ? null : soundId));
  return (
    <LinkCard
      icon="musical-notes"
      title={t('title')}
      subtitle={playingId ? t('nowPlaying', { name: t(`names.${playingId}`) }) : t('subtitle')}
      onPress={() => navigation.navigate('Sounds')}
    />
  );
}
