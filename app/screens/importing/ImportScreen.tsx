import { useTranslation } from 'react-i18next';
import { BabyStep } from '@/components/importing/BabyStep';
import { DoneStep } from '@/components/importing/DoneStep';
import { PreviewStep } from '@/components/importing/PreviewStep';
import { ProgressStep } from '@/components/importing/ProgressStep';
import { QuestionStep } from '@/components/importing/QuestionStep';
import { StartStep } from '@/components/importing/StartStep';
import { ErrorText, Screen } from '@/components/ui';
import { useImportFlow } from '@/hooks/importing/useImportFlow';

function CurrentStep({ step, ...flow }: ReturnType<typeof useImportFlow>) {
  switch (step.name) {
    case 'start':
      return (
        <StartStep
          refusedFiles={step.refusedFiles ?? []}
          onChooseFiles={flow.chooseFiles}
          onUndo={flow.undoImport}
        />
      );
    case 'progress':
      return <ProgressStep task={step.task} percent={step.percent} />;
    case 'question':
      return <QuestionStep question={step.question} onAnswer={step.onAnswer} />;
    case 'baby':
      return <BabyStep child={step.child} babies={step.babies} onChoose={step.onChoose} />;
    case 'preview':
      return (
        <PreviewStep
          preview={step.preview}
          onChangeBaby={(child) => flow.changeBaby(step.preview, child)}
          onConfirm={(restoresDeleted) => flow.confirmImport(step.preview, restoresDeleted)}
          onChooseFiles={flow.chooseFiles}
        />
      );
    case 'done':
      return <DoneStep recordCount={step.recordCount} onUndo={flow.undoImport} />;
  }
}

export function ImportScreen() {
  const { t } = useTranslation('importing');
  const flow = useImportFlow();
  // The key resets the scroll position and the form state for each step.
  const stepKey = flow.step.name === 'baby' ? flow.step.promptId : flow.step.name;
  return (
    <Screen key={stepKey} title={t('title')}>
      <ErrorText message={flow.errorMessage} />
      <CurrentStep {...flow} />
    </Screen>
  );
}
