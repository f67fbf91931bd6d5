import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui';
import { useStoredBriefing } from '@/hooks/briefing/useBriefing';
import { useToday } from '@/hooks/useClock';
import { useBaby } from '@/stores/babies';

/** Memoized, because Home re-renders on every quick log. */
export const BriefingLink = memo(function BriefingLink() {
  const { t } = useTranslation('briefing');
  const navigation = useNavigation();
  const baby = useBaby();
  const today = useToday(baby.timeZone);
  const briefing = useStoredBriefing(baby.id);
  return (
    <LinkCard
      icon="sunny"
      title={t(briefing?.date === today ? 'todayTitle' : 'title')}
      subtitle={briefing?.headline ?? t('linkFallback')}
      onPress={() => navigation.navigate('Briefing')}
    />
  );
});
