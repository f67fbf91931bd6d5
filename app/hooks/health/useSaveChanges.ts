import type { DraftChange } from '@aydede/core/records';
import { useTranslation } from 'react-i18next';
import { playLogHaptic } from '@/platform/haptics';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';
import { showToast } from '@/stores/toast';

interface UndoOptions {
  message: string;
  previous: DraftChange[];
}

/** Returns a function that saves `changes` and shows a failure. With `undo` it also offers Undo. */
export function useSaveChanges() {
  const { t } = useTranslation();
  const { writer } = useAccount();
  const babyId = useBaby().id;
  return async (changes: DraftChange[], undo?: UndoOptions): Promise<void> => {
    try {
      await writer.saveChanges(babyId, changes);
      playLogHaptic();
      if (undo)
        showToast({
          message: undo.message,
          onUndo: () => writer.saveChanges(babyId, undo.previous),
        });
    } catch {
      showToast({ message: t('errors.localWrite'), isError: true });
    }
  };
}
