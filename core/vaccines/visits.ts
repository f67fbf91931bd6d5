import type { ScheduledVaccine, VaccineStatus } from './schedule';

type VisitStatus = Exclude<VaccineStatus, 'optional'>;

/** A visit takes the first of these statuses that one of its vaccines has. */
const STATUS_PRECEDENCE: VisitStatus[] = ['overdue', 'due', 'upcoming', 'askDoctor'];

/** The national doses of one age, or a single custom vaccine, whose `ageMonths` is null. */
export interface VaccineVisit {
  key: string;
  ageMonths: number | null;
  dueDate: string;
  status: VisitStatus;
  vaccines: ScheduledVaccine[];
}

function getVisitStatus(vaccines: readonly ScheduledVaccine[]): VisitStatus {
  const statuses = vaccines.map(({ status }) => status);
  return STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? 'done';
}

/** Lists the visits by due date. Optional vaccines have no fixed date, so they are in no visit. */
export function listVaccineVisits(schedule: readonly ScheduledVaccine[]): VaccineVisit[] {
  const visitsByKey = new Map<string, Omit<VaccineVisit, 'status'>>();
  for (const vaccine of schedule.filter(({ group }) => group !== 'optional')) {
    const { ageMonths, dueDate, code } = vaccine;
    const key = ageMonths === null ? code : `month-${ageMonths}`;
    const vaccines = [...(visitsByKey.get(key)?.vaccines ?? []), vaccine];
    visitsByKey.set(key, { key, ageMonths, dueDate, vaccines });
  }
  return [...visitsByKey.values()]
    .map((visit) => ({ ...visit, status: getVisitStatus(visit.vaccines) }))
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
}

/** Returns the earliest visit that is due or upcoming; overdue visits are skipped. */
export function getNextVaccineVisit(schedule: readonly ScheduledVaccine[]): VaccineVisit | null {
  return (
    listVaccineVisits(schedule).find(({ status }) => status === 'due' || status === 'upcoming') ??
    null
  );
}
