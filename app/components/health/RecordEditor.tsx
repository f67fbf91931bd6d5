import type { RecordDraft, RecordKind } from '@aydede/core/records';
import { useState, type PropsWithChildren } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, SubmitButton } from '@/components/ui';
import { createId } from '@/data/ids';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useBaby } from '@/stores/babies';
import { requestNotificationPermission } from '@/stores/notifications';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';
import type { RecordFormProps } from './RecordLoader';

interface RecordEditorProps<
  Kind extends RecordKind,
  Input extends FieldValues,
  Output,
> extends RecordFormProps<Kind> {
  kind: Kind;
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  toDraft(values: Output, id: string): RecordDraft<Kind>;
  /** If it returns true for the saved values, the notification permission is requested. */
  hasReminder?(values: Output): boolean;
}

/** The screen around the fields of a health record: saving, deleting and the discard guard. */
export function RecordEditor<Kind extends RecordKind, Input extends FieldValues, Output>({
  kind,
  record,
  title,
  form,
  toDraft,
  hasReminder,
  children,
}: PropsWithChildren<RecordEditorProps<Kind, Input, Output>>) {
  const { t } = useTranslation();
  const { writer } = useAccount();
  const baby = useBaby();
  const deleteRecord = useDeleteRecord();
  const leaveScreen = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const [id] = useState(() => record?.id ?? createId());

  async function handleSave(values: Output) {
    await writer.saveRecord(baby.id, kind, toDraft(values, id));
    leaveScreen();
    if (hasReminder?.(values)) requestNotificationPermission().catch(showErrorToast);
  }

  async function handleDelete() {
    if (record && (await deleteRecord(kind, record))) leaveScreen();
  }

  return (
    <Screen title={title}>
      <Card padding="large" className="gap-3">
        {children}
        <SubmitButton form={form} onSubmit={handleSave} />
        {record && <Button variant="plain" label={t('delete')} onPress={handleDelete} />}
      </Card>
    </Screen>
  );
}
