import {
  amountInputSchema,
  applyEventEdits,
  createEventFormSchema,
  getDefaultSleepType,
  getElapsedMs,
  isImplausiblyLong,
  toEventFormInput,
  type CareEventDraft,
  type EventFormValues,
} from '@aydede/core/care';
import {
  hasTimer,
  isRunning,
  isSleep,
  type CareEvent,
  type CareEventType,
} from '@aydede/core/records';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '@/locales/format';
import { playLogHaptic } from '@/platform/haptics';
import { useBaby } from '@/stores/babies';
import { requestConfirmation } from '@/stores/dialog';
import { useAccount } from '@/stores/session';
import { useDeleteRecord } from '../useDeleteRecord';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSchemaForm } from '../useSchemaForm';

export interface EventEditorProps {
  initialEvent: CareEventDraft;
  /** Absent when the editor adds an event. */
  storedEvent?: CareEvent;
}

export function useEventEditor({ initialEvent, storedEvent }: EventEditorProps) {
  const { t } = useTranslation('care');
  const { reader, writer } = useAccount();
  const baby = useBaby();
  const deleteRecord = useDeleteRecord();
  const form = useSchemaForm(
    () => createEventFormSchema(Date.now(), storedEvent),
    toEventFormInput(initialEvent),
  );
  const { dirtyFields } = form.formState;
  const leaveScreen = useDiscardGuard(
    Object.keys(dirtyFields).some((field) => storedEvent || field !== 'type'),
  );
  const [type, startAt, endAt, side] = useWatch({
    control: form.control,
    name: ['type', 'startAt', 'endAt', 'side'],
  });
  const isTypeExplicit = useRef(storedEvent !== undefined);

  // A sleep is a nap or a night sleep by its start time, until the user picks one of them.
  useEffect(() => {
    if (isTypeExplicit.current || !isSleep({ type })) return;
    form.setValue('type', getDefaultSleepType(Date.parse(startAt), baby.timeZone), {
      shouldDirty: true,
    });
  }, [form, type, startAt, baby.timeZone]);

  function changeType(nextType: CareEventType, { isExplicit }: { isExplicit: boolean }) {
    isTypeExplicit.current = isExplicit;
    form.setValue('type', nextType, { shouldDirty: true });
    // An error in a field that the new type hides would block saving invisibly.
    if (!amountInputSchema.safeParse(form.getValues('amountMl')).success)
      form.resetField('amountMl');
    if (hasTimer({ type: nextType }) && !endAt && !isRunning(initialEvent)) {
      form.setValue('endAt', startAt, { shouldDirty: true });
    }
  }

  async function confirmDuration(values: EventFormValues): Promise<boolean> {
    if (!(dirtyFields.startAt || dirtyFields.endAt) || !isImplausiblyLong(values, Date.now()))
      return true;
    return requestConfirmation({
      title: t('editor.long.title', { duration: formatDuration(getElapsedMs(values, Date.now())) }),
      message: t('editor.long.message'),
      confirmLabel: t('editor.long.confirm'),
      cancelLabel: t('editor.long.cancel'),
    });
  }

  async function saveEvent(values: EventFormValues) {
    if (!(await confirmDuration(values))) return;
    const edits = Object.entries(values).filter(([field]) => !storedEvent || field in dirtyFields);
    const latestEvent =
      (await reader.getRecord(baby.id, 'careEvent', initialEvent.id)) ?? initialEvent;
    if (edits.length > 0 || latestEvent.needsReview) {
      await writer.saveRecord(
        baby.id,
        'careEvent',
        applyEventEdits(latestEvent, Object.fromEntries(edits)),
      );
      playLogHaptic();
    }
    leaveScreen();
  }

  async function deleteEvent() {
    if (storedEvent && (await deleteRecord('careEvent', storedEvent))) leaveScreen();
  }

  const previewEvent = applyEventEdits(initialEvent, { type, startAt, endAt, side });
  return { form, previewEvent, changeType, saveEvent, deleteEvent };
}

export type EventForm = ReturnType<typeof useEventEditor>['form'];
