import {
  createMeasurementFormSchema,
  listImplausibleValues,
  type MeasurementValues,
} from '@aydede/core/growth';
import type { Measurement } from '@aydede/core/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatGrowthValue } from '@/components/growth/growthText';
import { createId } from '@/data/ids';
import { formatNumber } from '@/locales/format';
import { useBaby } from '@/stores/babies';
import { requestConfirmation } from '@/stores/dialog';
import { useAccount } from '@/stores/session';
import { useToday } from '../useClock';
import { useDeleteRecord } from '../useDeleteRecord';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSchemaForm } from '../useSchemaForm';

const formatInput = (value: number | null | undefined) => (value ? formatNumber(value, 3) : '');

/** Edits `storedMeasurement`, or adds a measurement if it is null. */
export function useMeasurementEditor(storedMeasurement: Measurement | null) {
  const { t } = useTranslation('trends');
  const { writer } = useAccount();
  const baby = useBaby();
  const today = useToday(baby.timeZone);
  const deleteRecord = useDeleteRecord();
  const [id] = useState(() => storedMeasurement?.id ?? createId());
  const form = useSchemaForm(() => createMeasurementFormSchema(baby.birthDate, today), {
    date: storedMeasurement?.date ?? today,
    weightKg: formatInput(storedMeasurement?.weightKg),
    lengthCm: formatInput(storedMeasurement?.lengthCm),
    lengthPosition: storedMeasurement?.lengthPosition ?? null,
    headCm: formatInput(storedMeasurement?.headCm),
    note: storedMeasurement?.note ?? '',
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function confirmImplausibleValues(values: MeasurementValues): Promise<boolean> {
    const descriptions = listImplausibleValues(baby, values).map(
      ({ indicator, value }) =>
        `${t(`growth.indicators.${indicator}`)}: ${formatGrowthValue(indicator, value)}`,
    );
    if (descriptions.length === 0) return true;
    return requestConfirmation({
      title: t('editor.implausible.title'),
      message: t('editor.implausible.message', { values: descriptions.join(', ') }),
      confirmLabel: t('editor.implausible.confirm'),
      cancelLabel: t('editor.implausible.cancel'),
    });
  }

  async function saveMeasurement(values: MeasurementValues) {
    if (!(await confirmImplausibleValues(values))) return;
    await writer.saveRecord(baby.id, 'measurement', { ...values, id });
    leaveScreen();
  }

  async function deleteMeasurement() {
    if (storedMeasurement && (await deleteRecord('measurement', storedMeasurement))) leaveScreen();
  }

  return { form, saveMeasurement, deleteMeasurement };
}

export type MeasurementForm = ReturnType<typeof useMeasurementEditor>['form'];
