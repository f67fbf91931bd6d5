import { findLatestDose, getCourseStatus, listActiveMedications } from '@aydede/core/medications';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, QueryFallback } from '@/components/ui';
import { useMedicationState } from '@/hooks/health/useHealthRecords';
import { DosesCard } from './DosesCard';
import { Footnote } from './Footnote';
import { MedicationList } from './MedicationList';
import { PermissionNotice } from './PermissionNotice';

export function MedicinesTab() {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const { query, state, nowMs, today } = useMedicationState();
  if (!state) return <QueryFallback query={query} />;

  const { medications, doses, slots } = state;
  const asNeededRows = listActiveMedications(medications, today)
    .filter(({ times }) => times.length === 0)
    .map((medication) => {
      const latestDose = findLatestDose(medication, doses, nowMs);
      return { medication, doses: latestDose ? [latestDose] : [] };
    });
  const ended = medications.filter((medication) => getCourseStatus(medication, today) === 'ended');
  const current = medications.filter(
    (medication) => getCourseStatus(medication, today) !== 'ended',
  );
  return (
    <>
      <DosesCard title={t('doses.today')} rows={[...slots, ...asNeededRows]} />
      {current.some(({ times }) => times.length > 0) && <PermissionNotice />}
      <MedicationList
        title={t('medicines.current')}
        emptyMessage={t('medicines.empty')}
        medications={current}
        today={today}
      />
      <Button
        icon="add"
        label={t('medicines.add')}
        onPress={() => navigation.navigate('MedicationEditor', {})}
      />
      <Button
        variant="outline"
        label={t('doses.add')}
        onPress={() => navigation.navigate('DoseEditor', {})}
      />
      <MedicationList title={t('medicines.ended')} medications={ended} today={today} />
      <Footnote text={t('medicines.footnote')} />
    </>
  );
}
