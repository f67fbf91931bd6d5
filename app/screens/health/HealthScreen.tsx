import { useTranslation } from 'react-i18next';
import {
  AppointmentsLink,
  EmergencyCardLink,
  MedicinesLink,
  MilestonesLink,
  TeethLink,
  TemperaturesLink,
  VaccinesLink,
} from '@/components/health/HealthLinks';
import { SelectedBabyName } from '@/components/health/SelectedBabyName';
import { ReportLink } from '@/components/report/ReportLink';
import { Screen } from '@/components/ui';

export function HealthScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Health')}>
      <SelectedBabyName />
      <VaccinesLink />
      <AppointmentsLink />
      <MedicinesLink />
      <TemperaturesLink />
      <EmergencyCardLink />
      <TeethLink />
      <MilestonesLink />
      <ReportLink />
    </Screen>
  );
}
