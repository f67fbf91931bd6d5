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
import { Deferred } from '@/components/shell/Deferred';
import { QueryFallback, Screen, TextLink } from '@/components/ui';
import { useCareStatus } from '@/hooks/care/useCareStatus';
import { useToday } from '@/hooks/useClock';
import { useBaby } from '@/stores/babies';

const MAX_TIMELINE_ROWS = 5;

function StatusSection() {
  const query = useCareStatus(useBaby().id);
  if (!query.data) return <QueryFallback query={query} />;
  return (
    <>
      <HeroCard status={query.data} />
      <QuickLog status={query.data} />
      <OverdueSleepNotice status={query.data} />
    </>
  );
}

function TodaySection() {
  const { t } = useTranslation(['care', 'common']);
  const navigation = useNavigation();
  const today = useToday(useBaby().timeZone);
  return (
    <>
      <SiblingTimers />
      <RejectedChanges />
      <HomeHealthNotices />
      <DayTimeline date={today} title={t('common:today')} maxRowCount={MAX_TIMELINE_ROWS}>
        <TextLink label={t('openHistory')} onPress={() => navigation.navigate('History')} />
      </DayTimeline>
      <BriefingLink />
    </>
  );
}

export function HomeScreen() {
  return (
    <Screen>
      <StatusSection />
      <Deferred>
        <TodaySection />
      </Deferred>
    </Screen>
  );
}
