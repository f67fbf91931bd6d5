import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StepCard, Text } from '@/components/ui';
import type { ImportTask } from '@/hooks/importing/importSteps';

export function ProgressStep({ task, percent }: { task: ImportTask; percent: number }) {
  const { t } = useTranslation('importing');
  const title = t(`progress.${task}`);
  return (
    <StepCard title={title} message={t('progress.message')}>
      <Text variant="monoHero" className="text-center">
        {t('progress.percent', { percent })}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-hairline"
      >
        <View className="h-2 rounded-full bg-white" style={{ width: `${percent}%` }} />
      </View>
    </StepCard>
  );
}
