import { createBabyFormSchema, type Baby } from '@aydede/core/babies';
import { formatNumber } from '@/locales/format';
import { getDeviceTimeZone } from '@/platform/deviceTimeZone';
import { useSchemaForm } from '../useSchemaForm';

/** `baby` is the stored baby to edit or, without an `id`, the initial values of a new one. */
export function useBabyForm(baby?: Partial<Baby>) {
  const storedBirthDate = baby?.id ? baby.birthDate : undefined;
  return useSchemaForm(() => createBabyFormSchema(Date.now(), storedBirthDate), {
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
