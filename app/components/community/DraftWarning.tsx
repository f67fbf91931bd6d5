import { getAge, getLocalDate } from '@aydede/core/time';
import { UrgentCareBanner } from '@/components/safety/UrgentCareBanner';
import { useClock } from '@/hooks/useClock';
import { useOptionalBaby } from '@/stores/babies';

/** Shows the urgent-care banner while `text` describes a red flag at the selected baby's age. */
export function DraftWarning({ text }: { text: string }) {
  const baby = useOptionalBaby();
  const ageDays = useClock((nowMs) =>
    baby ? getAge(baby.birthDate, getLocalDate(nowMs, baby.timeZone)).totalDays : null,
  );
  return text === '' ? null : <UrgentCareBanner ageDays={ageDays} text={text} />;
}
