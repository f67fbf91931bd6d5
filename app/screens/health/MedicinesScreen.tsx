import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AllergiesTab } from '@/components/health/AllergiesTab';
import { MedicinesTab } from '@/components/health/MedicinesTab';
import { SelectedBabyName } from '@/components/health/SelectedBabyName';
import { Screen, TextTabs } from '@/components/ui';

const TABS = ['medicines', 'allergies'] as const;

export function MedicinesScreen() {
  const { t } = useTranslation('health');
  const [tab, setTab] = useState<(typeof TABS)[number]>('medicines');
  const options = TABS.map((value) => ({ value, label: t(`${value}.tab`) }));
  return (
    <Screen title={t('medicines.title')}>
      <SelectedBabyName />
      <TextTabs label={t('medicines.title')} options={options} value={tab} onChange={setTab} />
      {tab === 'medicines' ? <MedicinesTab /> : <AllergiesTab />}
    </Screen>
  );
}
