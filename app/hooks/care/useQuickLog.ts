import type { CareAction, CareEventDraft } from '@aydede/core/care';
import type { CareEvent } from '@aydede/core/records';
import { useTranslation } from 'react-i18next';
import { runCareCommand } from '@/data/care/careCommands';
import { applyOptimisticUpdate } from '@/data/care/careQueries';
import { createId } from '@/data/ids';
import { invalidateRecordKind } from '@/data/queryClient';
import { formatEventDetail, formatEventTitle } from '@/locales/careEventText';
import { playLogHaptic } from '@/platform/haptics';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';
import { showToast } from '@/stores/toast';

export function useQuickLog() {
  const { t } = useTranslation();
  const account = useAccount();
  const baby = useBaby();

  /** Resolves to the saved event, or to null if nothing was saved; a failure is shown as a toast. */
  async function runAction(action: CareAction): Promise<CareEventDraft | null> {
    const command = { ...action, id: createId(), atMs: Date.now() };
    applyOptimisticUpdate(account, baby, command);
    const event = await runCareCommand(account, baby, command).catch(() => {
      showToast({ message: t('errors.localWrite'), isError: true });
      return null;
    });
    if (event) playLogHaptic();
    else invalidateRecordKind(baby.id, 'careEvent');
    return event;
  }

  async function stopTimer(running: CareEvent): Promise<void> {
    const stopped = await runAction({ type: running.type === 'breast' ? 'stopFeed' : 'stopSleep' });
    if (!stopped) return;
    showToast({
      message: `${formatEventTitle(stopped)} · ${formatEventDetail(stopped)}`,
      // Sync never reopens a stopped timer, so Undo continues it under a new id.
      onUndo: () =>
        account.writer.replaceRecord(baby.id, 'careEvent', stopped.id, {
          ...running,
          id: createId(),
        }),
    });
  }

  return { runAction, stopTimer };
}
