import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuickLog } from '@/components/home/QuickLog';
import { Button, Screen, StepCard } from '@/components/ui';
import { useCareStatus } from '@/hooks/care/useCareStatus';
import { useBabiesStore, useBaby } from '@/stores/babies';

export function FirstRecordScreen() {
  const { t } = useTranslation('babies');
  const { id, name } = useBaby();
  const { data: status } = useCareStatus(id);
  const step = status && Object.values(status).some(Boolean) ? 'done' : 'start';
  return (
    <Screen>
      <View className="gap-3 pt-10">
        <StepCard title={t(`guide.${step}.title`)} message={t(`guide.${step}.message`, { name })} />
        {status && <QuickLog status={status} />}
        <Button
          variant={step === 'done' ? 'solid' : 'outline'}
          label={t(`guide.${step}.button`)}
          onPress={() => useBabiesStore.setState({ guidedBabyId: null })}
        />
      </View>
    </Screen>
  );
}
