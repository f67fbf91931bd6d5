import type { RecordKind, RecordOf } from '@aydede/core/records';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/stores/session';
import { showErrorToast, showToast } from '@/stores/toast';

/** Returns a function that deletes a record, offers Undo, and resolves to whether it succeeded. */
export function useDeleteRecord() {
  const { t } = useTranslation();
  const { writer } = useAccount();
  return async <Kind extends RecordKind>(kind: Kind, record: RecordOf<Kind>): Promise<boolean> => {
    try {
      await writer.deleteRecords(record.babyId, [{ kind, id: record.id }]);
      showToast({
        message: t('deleted'),
        onUndo: () => writer.saveRecord(record.babyId, kind, record),
      });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
