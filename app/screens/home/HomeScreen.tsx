import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BriefingLink } from '@/components/briefing/BriefingLink';
import { DayTimeline } from '@/components/care/DayTimeline';
import { HomeHealthNotices } from '@/components/health/HomeHealthNotices';
import { HeroCard } from '@/components/home/HeroCard';
import { OverdueSleepNotice } from '@/components/home/OverdueSleepNotice';
import { QuickLog } from '@/components/home/QuickLog';
import { RejectedChanges } from '@/components/home/RejectedChanges';
import { SiblingTimers } from '@/components/home/SiblingTimers';
import { QueryFallback, Screen, TextLink } from '@/components/ui';
import { useCareStatus } from '@/hooks/care/useCareStatus';
import { useToday } from '@/hooks/useClock';
import { useBaby } from '@/stores/babies';

const MAX_TIMELINE_ROWS = 5;

export function HomeScreen() {
  const { t } = useTranslation(['care', 'common']);
  const navigation = useNavigation();
  const baby = useBaby();
  const today = useToday(baby.timeZone);
  const statusQuery = useCareStatus(baby.id);
  const status = statusQuery.data;
  return (
    <Screen>
      {status ? (
        <>
          <HeroCard status={status} />
          <QuickLog status={status} />
          <OverdueSleepNotice status={status} />
        </>
      ) : (
        <QueryFallback query={statusQuery} />
      )}
      <SiblingTimers />
      <RejectedChanges />
      <HomeHealthNotices />
      <DayTimeline date={today} title={t('common:today')} maxRowCount={MAX_TIMELINE_ROWS}>
        <TextLink label={t('openHistory')} onPress={() => navigation.navigate('History')} />
      </DayTimeline>
      <BriefingLink />
    </Screen>
  );
}
