import { createBabyFormSchema, type Baby } from '@aydede/core/babies';
import { formatNumber } from '@/locales/format';
import { getDeviceTimeZone } from '@/platform/deviceTimeZone';
import { useSchemaForm } from '../useSchemaForm';

export function useBabyForm(baby?: Baby) {
  return useSchemaForm(() => createBabyFormSchema(Date.now(), baby?.birthDate), {
    name: baby?.name ?? '',
    birthDate: baby?.birthDate ?? null,
    sex: baby?.sex ?? null,
    birthWeightKg: baby?.birthWeightKg ? formatNumber(baby.birthWeightKg, 3) : '',
    birthLengthCm: baby?.birthLengthCm ? formatNumber(baby.birthLengthCm, 2) : '',
    dueDate: baby?.dueDate ?? null,
    timeZone: baby?.timeZone ?? getDeviceTimeZone(),
  });
}

export type BabyForm = ReturnType<typeof useBabyForm>;
