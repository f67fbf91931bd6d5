import { getTimerInterval } from '@aydede/core/care';
import { isRunning, type CareEvent, type Dose, type Temperature } from '@aydede/core/records';
import type { Interval } from '@aydede/core/time';
import { useNavigation } from '@react-navigation/native';
import { EVENT_APPEARANCE } from '@/constants/careEvents';
import { COLORS } from '@/constants/theme';
import { formatEventDetail, formatEventTitle } from '@/locales/careEventText';
import { formatCelsius } from '@/locales/healthText';
import { useRecords } from '../useRecords';

export interface TimelineEntry extends Interval {
  title: string;
  detail?: string | null;
  color: string;
  openEditor(): void;
}

/** Lists the care events, doses and temperatures that overlap `day`, in order of start. */
export function useTimelineEntries(babyId: string, day: Interval, nowMs: number) {
  const navigation = useNavigation();
  const eventsQuery = useRecords(babyId, 'careEvent', day);
  const doses = useRecords(babyId, 'dose', day).data ?? [];
  const temperatures = useRecords(babyId, 'temperature', day).data ?? [];

  function toCareEntry(event: CareEvent): TimelineEntry {
    return {
      ...getTimerInterval(event, isRunning(event) ? nowMs : Date.parse(event.startAt)),
      title: formatEventTitle(event),
      detail: formatEventDetail(event),
      color: EVENT_APPEARANCE[event.type].color,
      openEditor: () => navigation.navigate('LogEditor', { eventId: event.id }),
    };
  }

  function toHealthEntry(record: Dose | Temperature): TimelineEntry {
    const isTemperature = 'celsius' in record;
    const routeName = isTemperature ? 'TemperatureEditor' : 'DoseEditor';
    return {
      startMs: Date.parse(record.at),
      endMs: Date.parse(record.at),
      title: isTemperature ? formatCelsius(record.celsius) : record.name,
      detail: isTemperature ? null : record.dose,
      color: COLORS.white,
      openEditor: () => navigation.navigate(routeName, { recordId: record.id }),
    };
  }

  const entries = [
    ...(eventsQuery.data ?? []).map(toCareEntry),
    ...[...doses, ...temperatures].map(toHealthEntry),
  ].sort((first, second) => first.startMs - second.startMs);
  return { eventsQuery, entries };
}
