import { useTranslation } from 'react-i18next';
import { MeasurementEditor } from '@/components/growth/MeasurementEditor';
import { EmptyState, QueryFallback, Screen } from '@/components/ui';
import { useRecordSnapshot } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';

export function MeasurementEditorScreen({ route }: ScreenProps<'MeasurementEditor'>) {
  const { t } = useTranslation(['trends', 'care']);
  const { measurementId } = route.params;
  const query = useRecordSnapshot(useBaby().id, 'measurement', measurementId);

  function renderContent() {
    if (!query.isSuccess) return <QueryFallback query={query} />;
    if (measurementId && !query.data) {
      return <EmptyState icon="trash" message={t('care:editor.missing')} />;
    }
    return <MeasurementEditor storedMeasurement={query.data} />;
  }

  return (
    <Screen title={t(measurementId ? 'editor.editTitle' : 'editor.addTitle')}>
      {renderContent()}
    </Screen>
  );
}
