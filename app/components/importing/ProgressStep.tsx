import { useTranslation } from 'react-i18next';
import { ProgressBar, StepCard, Text } from '@/components/ui';
import type { ImportTask } from '@/hooks/importing/importSteps';

export function ProgressStep({ task, percent }: { task: ImportTask; percent: number }) {
  const { t } = useTranslation('importing');
  const title = t(`progress.${task}`);
  return (
    <StepCard title={title} message={t('progress.message')}>
      <Text variant="monoHero" className="text-center">
        {t('progress.percent', { percent })}
      </Text>
      <ProgressBar label={title} fraction={percent / 100} />
    </StepCard>
  );
}
