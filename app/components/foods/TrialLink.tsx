import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, LinkCard } from '@/components/ui';
import { useRecords } from '@/hooks/useRecords';
import { formatDate } from '@/locales/format';
import { useBaby } from '@/stores/babies';

export function TrialLink({ foodCode }: { foodCode: string }) {
  const { t } = useTranslation('foods');
  const navigation = useNavigation();
  const trial = useRecords(useBaby().id, 'foodTrial').data?.find(({ id }) => id === foodCode);
  const openEditor = () => navigation.navigate('FoodTrial', { foodCode });
  if (!trial) return <Button icon="checkmark-done" label={t('trial.mark')} onPress={openEditor} />;
  return (
    <LinkCard
      icon={trial.reaction === 'none' ? 'checkmark-done' : 'warning'}
      title={t('trial.triedOn', { date: formatDate(trial.date, 'medium') })}
      subtitle={[t(`reactions.${trial.reaction}`), trial.note].filter(Boolean).join(' · ')}
      onPress={openEditor}
    />
  );
}
