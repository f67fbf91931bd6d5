import { getAge } from '@aydede/core/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BriefingHeader } from '@/components/briefing/BriefingHeader';
import { SectionCard } from '@/components/briefing/SectionCard';
import { UrgentCareBanner } from '@/components/safety/UrgentCareBanner';
import { Button, QueryFallback, Screen, Text } from '@/components/ui';
import { useBriefingDownload, useStoredBriefing } from '@/hooks/briefing/useBriefing';
import { useBaby } from '@/stores/babies';

export function BriefingScreen() {
  const { t } = useTranslation('briefing');
  const navigation = useNavigation();
  const baby = useBaby();
  const briefing = useStoredBriefing(baby.id);
  const downloadQuery = useBriefingDownload(baby);
  return (
    <Screen title={t('title')}>
      {briefing ? (
        <>
          <BriefingHeader date={briefing.date} />
          <Button
            variant="outline"
            icon="sparkles"
            label={t('personalise.open')}
            onPress={() => navigation.navigate('PersonaliseBriefing')}
          />
          {briefing.sections.map((section) =>
            section.type === 'focus' && briefing.urgent ? (
              <UrgentCareBanner
                key={section.type}
                ageDays={getAge(baby.birthDate, briefing.date).totalDays}
                text={briefing.focus ?? ''}
              />
            ) : (
              <SectionCard key={section.type} section={section} />
            ),
          )}
          <Text variant="small" tone="muted">
            {briefing.notice}
          </Text>
        </>
      ) : (
        <QueryFallback query={downloadQuery} />
      )}
    </Screen>
  );
}
