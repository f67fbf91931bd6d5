import type { RecordKind, RecordOf } from '@aydede/core/records';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryFallback, Screen } from '@/components/ui';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { useBaby } from '@/stores/babies';

export interface RecordFormProps<Kind extends RecordKind> {
  /** Null when adding a record. */
  record: RecordOf<Kind> | null;
}

interface RecordLoaderProps<Kind extends RecordKind> {
  kind: Kind;
  recordId?: string;
  Form: ComponentType<RecordFormProps<Kind>>;
}

/** Renders `Form` with the record `recordId`, or empty if there is no `recordId`. */
export function RecordLoader<Kind extends RecordKind>({
  kind,
  recordId,
  Form,
}: RecordLoaderProps<Kind>) {
  const { t } = useTranslation('care');
  const query = useRecordSnapshot(useBaby().id, kind, recordId);
  if (!recordId) return <Form record={null} />;
  if (query.data) return <Form key={recordId} record={query.data} />;
  const missingState = <EmptyState icon="trash" message={t('editor.missing')} />;
  return <Screen>{query.isSuccess ? missingState : <QueryFallback query={query} />}</Screen>;
}
