import { getCourseStatus } from '@aydede/core/medications';
import type { Medication } from '@aydede/core/records';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/locales/format';
import { formatMedication } from '@/locales/healthText';
import { RecordRow } from './RecordRow';
import { SectionCard } from './SectionCard';

interface MedicationListProps {
  title: string;
  emptyMessage?: string;
  medications: Medication[];
  today: string;
}

export function MedicationList({ medications, today, ...cardProps }: MedicationListProps) {
  const { t } = useTranslation('health');
  const navigation = useNavigation();

  function formatSchedule(medication: Medication): string {
    const { times, startDate, endDate } = medication;
    const timesText = times.join(', ') || t('medicines.asNeeded');
    if (endDate)
      return `${timesText} · ${formatDate(startDate, 'short')} – ${formatDate(endDate, 'medium')}`;
    if (getCourseStatus(medication, today) === 'active') return timesText;
    return `${timesText} · ${t('medicines.startsOn', { date: formatDate(startDate, 'medium') })}`;
  }

  return (
    <SectionCard {...cardProps}>
      {medications.map((medication) => (
        <RecordRow
          key={medication.id}
          icon="medical"
          title={formatMedication(medication)}
          subtitle={formatSchedule(medication)}
          onPress={() => navigation.navigate('MedicationEditor', { recordId: medication.id })}
        />
      ))}
    </SectionCard>
  );
}
