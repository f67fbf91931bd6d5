import { SEVERITY_LABELS, sortBySeverity } from '@aydede/core/emergency';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, QueryFallback } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useRecords } from '@/hooks/useRecords';
import { useLanguage } from '@/locales/i18n';
import { useBaby } from '@/stores/babies';
import { RecordRow } from './RecordRow';
import { SectionCard } from './SectionCard';

export function AllergiesTab() {
  const { t } = useTranslation('health');
  const language = useLanguage();
  const navigation = useNavigation();
  const query = useRecords(useBaby().id, 'allergy');
  if (!query.data) return <QueryFallback query={query} />;
  return (
    <>
      <SectionCard title={t('allergies.known')} emptyMessage={t('allergies.empty')}>
        {sortBySeverity(query.data).map(({ id, substance, severity }) => (
          <RecordRow
            key={id}
            icon="warning"
            color={severity === 'severe' ? COLORS.danger.text : COLORS.white}
            title={substance}
            subtitle={SEVERITY_LABELS[severity][language]}
            onPress={() => navigation.navigate('AllergyEditor', { recordId: id })}
          />
        ))}
      </SectionCard>
      <Button
        icon="add"
        label={t('allergies.add')}
        onPress={() => navigation.navigate('AllergyEditor', {})}
      />
    </>
  );
}
