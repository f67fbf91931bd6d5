import {
  createDoseRecord,
  findRepeatedDose,
  getRecentDoseRange,
  isDoseEarly,
  type DoseRequest,
} from '@aydede/core/medications';
import { getLocalDate } from '@aydede/core/time';
import { useTranslation } from 'react-i18next';
import { createId } from '@/data/ids';
import { createTaskQueue } from '@/data/taskQueue';
import { formatTime } from '@/locales/format';
import { formatDoseGiven } from '@/locales/healthText';
import { playLogHaptic } from '@/platform/haptics';
import { useBaby } from '@/stores/babies';
import { requestConfirmation } from '@/stores/dialog';
import { useAccount } from '@/stores/session';
import { showToast } from '@/stores/toast';

/** Makes the second tap of a double tap see the dose of the first. */
const enqueueDose = createTaskQueue();

/** Returns a function that records a dose as given now, and asks first if it is repeated or early. */
export function useRecordDose(): (request: DoseRequest) => void {
  const { t } = useTranslation(['health', 'common']);
  const { reader, writer, userId } = useAccount();
  const baby = useBaby();

  async function confirmIfUnexpected(request: DoseRequest): Promise<boolean> {
    const nowMs = Date.now();
    const range = getRecentDoseRange(getLocalDate(nowMs, baby.timeZone), baby.timeZone);
    const doses = await reader.listRecords(baby.id, 'dose', range);
    const repeatedDose = findRepeatedDose(request, doses, nowMs, baby.timeZone);
    const { medication, scheduledAt } = request;
    if (repeatedDose) {
      return requestConfirmation({
        title: t(scheduledAt ? 'doses.repeat.title' : 'doses.repeat.asNeededTitle'),
        message: t('doses.repeat.message', {
          medicine: repeatedDose.name,
          given: formatDoseGiven(repeatedDose, baby, userId),
        }),
        confirmLabel: t('doses.repeat.confirm'),
        isDestructive: true,
      });
    }
    if (!scheduledAt || !isDoseEarly(scheduledAt, nowMs)) return true;
    return requestConfirmation({
      title: t('doses.early.title'),
      message: t('doses.early.message', {
        medicine: medication.name,
        time: formatTime(scheduledAt, baby.timeZone),
      }),
      confirmLabel: t('doses.early.confirm'),
    });
  }

  async function recordDose(request: DoseRequest): Promise<void> {
    if (!(await confirmIfUnexpected(request))) return;
    const dose = createDoseRecord(request, createId(), Date.now());
    await writer.saveRecord(baby.id, 'dose', dose);
    playLogHaptic();
    showToast({
      message: t('doses.recorded', { medicine: dose.name }),
      onUndo: () => writer.deleteRecords(baby.id, [{ kind: 'dose', id: dose.id }]),
    });
  }

  return (request) => {
    enqueueDose(() => recordDose(request)).catch(() =>
      showToast({ message: t('common:errors.localWrite'), isError: true }),
    );
  };
}
