import { SOURCE_APP_NAMES, type ImportChild } from '@aydede/core/importing';
import { getSum } from '@aydede/core/statistics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StepCard, SwitchRow } from '@/components/ui';
import type { ImportPreview } from '@/hooks/importing/importSteps';
import { useBabies } from '@/stores/babies';
import { ChildSummary } from './ChildSummary';
import { RefusedFiles } from './RefusedFiles';
import { SkippedRows } from './SkippedRows';

interface PreviewStepProps {
  preview: ImportPreview;
  onChangeBaby(child: ImportChild): void;
  onConfirm(restoresDeleted: boolean): void;
  onChooseFiles(): void;
}

export function PreviewStep({ preview, onChangeBaby, onConfirm, onChooseFiles }: PreviewStepProps) {
  const { t } = useTranslation('importing');
  const babies = useBabies();
  const [restoresDeleted, setRestoresDeleted] = useState(false);
  const { contents, assignments } = preview;
  const plans = assignments.map(({ plan }) => plan);
  const deletedCount = getSum(plans.map((plan) => plan.deletedChanges.length));
  const newCount = getSum(plans.map((plan) => plan.newChanges.length));
  const count = newCount + (restoresDeleted ? deletedCount : 0);
  const addsBaby = assignments.some(({ baby }) => !babies.some(({ id }) => id === baby.id));
  const hasWork = count > 0 || addsBaby;
  const apps = contents.apps.map((app) => SOURCE_APP_NAMES[app]).join(', ');

  return (
    <StepCard
      title={t(hasWork ? 'preview.title' : 'preview.nothingNew')}
      message={t('preview.recognized', { apps })}
    >
      <RefusedFiles files={contents.refusedFiles} />
      {assignments.map((assignment, index) => (
        <ChildSummary
          key={index}
          assignment={assignment}
          isOnlyChild={assignments.length === 1}
          onChangeBaby={() => onChangeBaby(assignment.child)}
        />
      ))}
      {deletedCount > 0 && (
        <SwitchRow
          label={t('preview.restoreDeleted', { count: deletedCount })}
          value={restoresDeleted}
          onChange={setRestoresDeleted}
        />
      )}
      <SkippedRows rows={contents.skippedRows.concat(plans.flatMap((plan) => plan.futureRows))} />
      {hasWork && (
        <Button
          label={count > 0 ? t('preview.confirm', { count }) : t('continue')}
          onPress={() => onConfirm(restoresDeleted)}
        />
      )}
      <Button
        variant={hasWork ? 'plain' : 'solid'}
        label={t('preview.chooseOther')}
        onPress={onChooseFiles}
      />
    </StepCard>
  );
}
