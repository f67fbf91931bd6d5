import type { Dose, Medication } from '../records';
import { normalizeForSearch } from '../text';
import type { ReportPeriod } from './reportForm';

/** One medicine at one dose, with how often it was recorded as given. */
export interface MedicineUse {
  name: string;
  dose: string;
  course: Pick<Medication, 'times' | 'startDate' | 'endDate'> | null;
  givenCount: number;
  lastGivenAt: string | null;
}

const getUseKey = (name: string, dose: string) => normalizeForSearch(`${name}\n${dose}`);

/**
 * Lists the courses that overlap `period`, then the other medicines among `doses`, which are the
 * period's doses in order of time. A course whose dose was changed has one entry for each dose.
 */
export function listMedicineUses(
  medications: readonly Medication[],
  doses: readonly Dose[],
  { firstDate, lastDate }: ReportPeriod,
): MedicineUse[] {
  const usesByKey = new Map<string, MedicineUse>();
  for (const { id, name, dose, times, startDate, endDate } of medications) {
    if (startDate > lastDate || (endDate && endDate < firstDate)) continue;
    const course = { times, startDate, endDate };
    const use = { name, dose, course, givenCount: 0, lastGivenAt: null };
    usesByKey.set(`${id}\n${getUseKey(name, dose)}`, use);
  }
  for (const { medicationId, name, dose: optionalDose, at } of doses) {
    const dose = optionalDose ?? '';
    const key = `${medicationId ?? ''}\n${getUseKey(name, dose)}`;
    const use = usesByKey.get(key) ?? { name, dose, course: null, givenCount: 0 };
    usesByKey.set(key, { ...use, givenCount: use.givenCount + 1, lastGivenAt: at });
  }
  return [...usesByKey.values()];
}
