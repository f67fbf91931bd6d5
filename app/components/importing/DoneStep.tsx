import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, StepCard } from '@/components/ui';

export function DoneStep({ recordCount, onUndo }: { recordCount: number; onUndo(): void }) {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  return (
    <StepCard title={t('done.title')} message={t('done.message', { count: recordCount })}>
      <Button
        label={t('done.openTrends')}
        onPress={() => navigation.navigate('Main', { screen: 'Trends' }, { pop: true })}
      />
      {recordCount > 0 && <Button variant="outline" label={t('undo.button')} onPress={onUndo} />}
    </StepCard>
  );
}
