import { getAge, getLocalDate, HOUR_MS } from '@aydede/core/time';
import { UrgentCareBanner } from '@/components/safety/UrgentCareBanner';
import { useRecentTemperatures } from '@/hooks/health/useHealthRecords';
import { useClock } from '@/hooks/useClock';
import { useBaby } from '@/stores/babies';

const BANNER_DURATION_MS = 12 * HOUR_MS;

interface TemperatureBannerProps {
  celsius: number | undefined;
  at: string;
  note?: string | null;
}

/** Assesses a reading and its note by the baby's age at the time of the reading. */
export function TemperatureBanner({ celsius, at, note }: TemperatureBannerProps) {
  const { birthDate, timeZone } = useBaby();
  const ageDays = getAge(birthDate, getLocalDate(Date.parse(at), timeZone)).totalDays;
  return <UrgentCareBanner ageDays={ageDays} celsius={celsius} text={note ?? ''} />;
}

export function LatestTemperatureBanner() {
  const latest = useRecentTemperatures(1).data?.at(-1);
  const isRecent = useClock(
    (nowMs) => latest !== undefined && nowMs - Date.parse(latest.at) < BANNER_DURATION_MS,
  );
  if (!latest || !isRecent) return null;
  return <TemperatureBanner celsius={latest.celsius} at={latest.at} note={latest.note} />;
}
