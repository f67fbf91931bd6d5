import { listActiveMedications } from '@aydede/core/medications';
import { countDaysBetween } from '@aydede/core/time';
import { getNextVaccineVisit } from '@aydede/core/vaccines';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui';
import { useEmergencyCard } from '@/hooks/health/useEmergencyCard';
import {
  useAppointments,
  useMedicationState,
  useMilestones,
  useRecentTemperatures,
  useTeeth,
  useVaccineSchedule,
} from '@/hooks/health/useHealthRecords';
import { useRecords } from '@/hooks/useRecords';
import { formatDate, formatDateTime, formatTime } from '@/locales/format';
import { formatCelsius, formatVisitTitle } from '@/locales/healthText';
import { useBaby } from '@/stores/babies';

/** A more distant visit shows its date instead of a day count. */
const MAX_COUNTDOWN_DAYS = 60;
/** A non-breaking space, which keeps a card's height while its state loads. */
const LOADING_SUBTITLE = '\u00A0';

const LINKS = {
  Vaccines: { icon: 'shield-checkmark', titleKey: 'vaccines.title' },
  Appointments: { icon: 'calendar', titleKey: 'appointments.title' },
  Medicines: { icon: 'bandage', titleKey: 'medicines.title' },
  Temperatures: { icon: 'thermometer', titleKey: 'temperature.title' },
  EmergencyCard: { icon: 'qr-code', titleKey: 'emergency.title' },
  Teeth: { icon: 'happy', titleKey: 'teeth.title' },
  Milestones: { icon: 'ribbon', titleKey: 'milestones.title' },
} as const;

function HealthLink({
  route,
  subtitle = LOADING_SUBTITLE,
}: {
  route: keyof typeof LINKS;
  subtitle?: string;
}) {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const { icon, titleKey } = LINKS[route];
  return (
    <LinkCard
      icon={icon}
      title={t(titleKey)}
      subtitle={subtitle}
      onPress={() => navigation.navigate(route)}
    />
  );
}

export function VaccinesLink() {
  const { t } = useTranslation('health');
  const { schedule, today } = useVaccineSchedule();

  function getSubtitle() {
    if (!schedule) return undefined;
    const overdueCount = schedule.filter(({ status }) => status === 'overdue').length;
    if (overdueCount > 0) return t('vaccines.summary.overdue', { count: overdueCount });
    const nextVisit = getNextVaccineVisit(schedule);
    if (!nextVisit) return t('vaccines.status.done');
    const visit = formatVisitTitle(nextVisit);
    const dayCount = countDaysBetween(today, nextVisit.dueDate);
    if (dayCount > MAX_COUNTDOWN_DAYS)
      return `${visit} · ${formatDate(nextVisit.dueDate, 'medium')}`;
    return dayCount > 0
      ? t('vaccines.summary.upcoming', { visit, count: dayCount })
      : t('vaccines.summary.due', { visit });
  }

  return <HealthLink route="Vaccines" subtitle={getSubtitle()} />;
}

export function AppointmentsLink() {
  const { t } = useTranslation('health');
  const { timeZone } = useBaby();
  const { appointments } = useAppointments();
  const next = appointments?.upcoming[0];
  const subtitle = next
    ? `${formatDateTime(next.at, timeZone)} · ${next.doctor}`
    : t('appointments.none');
  return <HealthLink route="Appointments" subtitle={appointments && subtitle} />;
}

export function MedicinesLink() {
  const { t } = useTranslation('health');
  const { id, timeZone } = useBaby();
  const { state, today } = useMedicationState();
  const allergies = useRecords(id, 'allergy').data;

  function getSubtitle() {
    if (!state || !allergies) return undefined;
    const nextSlot = state.slots.find(({ doses }) => doses.length === 0);
    if (nextSlot)
      return t('medicines.summary.due', {
        medicine: nextSlot.medication.name,
        time: formatTime(nextSlot.scheduledAt, timeZone),
      });
    const lastDose = state.slots.at(-1)?.doses.at(-1);
    if (lastDose)
      return t('medicines.summary.given', {
        medicine: lastDose.name,
        time: formatTime(lastDose.at, timeZone),
      });
    const names = [
      ...listActiveMedications(state.medications, today).map(({ name }) => name),
      ...allergies.map(({ substance }) => t('allergies.summary', { substance })),
    ];
    return names.join(', ') || t('medicines.summary.none');
  }

  return <HealthLink route="Medicines" subtitle={getSubtitle()} />;
}

export function TemperaturesLink() {
  const { t } = useTranslation('health');
  const { timeZone } = useBaby();
  const readings = useRecentTemperatures(7).data;
  const latest = readings?.at(-1);
  const subtitle = latest
    ? `${formatCelsius(latest.celsius)} · ${formatDateTime(latest.at, timeZone)}`
    : t('temperature.none');
  return <HealthLink route="Temperatures" subtitle={readings && subtitle} />;
}

export function EmergencyCardLink() {
  const { t } = useTranslation('health');
  const { card } = useEmergencyCard(useBaby().id);
  const subtitle = card
    ? t(card.enabled ? 'emergency.on' : 'emergency.off')
    : t('emergency.summary');
  return <HealthLink route="EmergencyCard" subtitle={card === undefined ? undefined : subtitle} />;
}

export function TeethLink() {
  const { t } = useTranslation('health');
  const { teeth } = useTeeth();
  const eruptedCount = teeth?.filter(({ eruptedAt }) => eruptedAt).length;
  const subtitle = eruptedCount ? t('teeth.summary', { eruptedCount }) : t('teeth.none');
  return <HealthLink route="Teeth" subtitle={teeth && subtitle} />;
}

export function MilestonesLink() {
  const { t } = useTranslation('health');
  const { milestones, currentChecklistAge } = useMilestones();
  const checklist = milestones?.filter(({ ageMonths }) => ageMonths === currentChecklistAge);
  const subtitle =
    checklist &&
    t('milestones.summary', {
      achievedCount: checklist.filter(({ achievedAt }) => achievedAt).length,
      totalCount: checklist.length,
      age: currentChecklistAge,
    });
  return <HealthLink route="Milestones" subtitle={subtitle} />;
}
