import { SOURCE_APP_NAMES, type RefusedFile, type SourceApp } from '@aydede/core/importing';
import { useTranslation } from 'react-i18next';
import { Button, Card, RowGroup, StepCard, ValueRow } from '@/components/ui';
import { LastImportNotice } from './LastImportNotice';
import { RefusedFiles } from './RefusedFiles';

const EXPORT_LAYOUTS = {
  huckleberry: 'oneFile',
  nara: 'oneFile',
  'baby-tracker': 'filePerKind',
  glow: 'filePerKind',
  'baby-buddy': 'filePerKind',
  aydede: 'jsonOrCsv',
} as const satisfies Record<SourceApp, string>;

interface StartStepProps {
  refusedFiles: RefusedFile[];
  onChooseFiles(): void;
  onUndo(): void;
}

export function StartStep({ refusedFiles, onChooseFiles, onUndo }: StartStepProps) {
  const { t } = useTranslation('importing');
  return (
    <>
      <StepCard title={t('start.title')} message={t('start.message')}>
        <RefusedFiles files={refusedFiles} />
        <Button icon="folder-open" label={t('start.chooseFiles')} onPress={onChooseFiles} />
      </StepCard>
      <LastImportNotice onUndo={onUndo} />
      <Card padding="rows">
        <RowGroup>
          {(Object.keys(EXPORT_LAYOUTS) as SourceApp[]).map((app) => (
            <ValueRow
              key={app}
              label={SOURCE_APP_NAMES[app]}
              value={t(`start.layouts.${EXPORT_LAYOUTS[app]}`)}
            />
          ))}
        </RowGroup>
      </Card>
    </>
  );
}
