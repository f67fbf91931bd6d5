import type { CareEvent } from '@aydede/core/records';
import { getLocalDate } from '@aydede/core/time';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { EVENT_APPEARANCE } from '@/constants/careEvents';
import { formatEventDetail, formatEventTitle } from '@/locales/careEventText';
import { formatDate, formatTime } from '@/locales/format';
import { formatMemberName } from '@/locales/memberNames';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';
import { TimelineRow } from './TimelineRow';

interface CareEventRowProps {
  event: CareEvent;
  /** The day being listed; an event that started earlier also shows its own date. */
  date: string;
  isUnsent: boolean;
}

export const CareEventRow = memo(
  function CareEventRow({ event, date, isUnsent }: CareEventRowProps) {
    const { t } = useTranslation('care');
    const navigation = useNavigation();
    const { userId } = useAccount();
    const baby = useBaby();
    const startDate = getLocalDate(Date.parse(event.startAt), baby.timeZone);
    return (
      <TimelineRow
        {...EVENT_APPEARANCE[event.type]}
        title={formatEventTitle(event)}
        details={[
          formatEventDetail(event),
          event.needsReview && t('checkEnd'),
          isUnsent && t('notSent'),
          event.authorId !== userId &&
            t('loggedBy', { name: formatMemberName(baby, event.authorId) }),
          event.note,
        ]}
        time={formatTime(event.startAt, baby.timeZone)}
        timeCaption={startDate === date ? undefined : formatDate(startDate, 'short')}
        onPress={() => navigation.navigate('LogEditor', { eventId: event.id })}
      />
    );
  },
  // Every query returns new objects, so rows are compared by value.
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);
