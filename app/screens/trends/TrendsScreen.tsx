import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { GrowthTab } from '@/components/growth/GrowthTab';
import { DailyTotalsTab } from '@/components/trends/DailyTotalsTab';
import { SleepTab } from '@/components/trends/SleepTab';
import { TimelineTab } from '@/components/trends/TimelineTab';
import { Screen, TextTabs } from '@/components/ui';

const TAB_NAMES = ['sleep', 'growth', 'feeds', 'timeline'] as const;

export function TrendsScreen() {
  const { t } = useTranslation(['trends', 'common']);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('sleep');
  const title = t('common:tabs.Trends');
  const options = TAB_NAMES.map((value) => ({ value, label: t(`tabs.${value}`) }));
  return (
    <Screen title={title} isScrollable={false}>
      <TextTabs label={title} options={options} value={tabName} onChange={setTabName} />
      {tabName === 'timeline' ? (
        <TimelineTab />
      ) : (
        <ScrollView
          key={tabName}
          showsVerticalScrollIndicator={false}
          className="-mt-3"
          contentContainerClassName="gap-3 pb-6 pt-3"
        >
          {tabName === 'sleep' && <SleepTab />}
          {tabName === 'growth' && <GrowthTab />}
          {tabName === 'feeds' && <DailyTotalsTab />}
        </ScrollView>
      )}
    </Screen>
  );
}
