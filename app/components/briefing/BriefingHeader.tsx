import { BRIEFING_TIME } from '@aydede/core/briefing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Text } from '@/components/ui';
import { useDueBriefingDate } from '@/hooks/briefing/useBriefing';
import { useToday } from '@/hooks/useClock';
import { formatAge, formatDate } from '@/locales/format';
import { useBaby } from '@/stores/babies';

/** Names the briefing's `date`, and says why if that is not today. */
export function BriefingHeader({ date }: { date: string }) {
  const { t } = useTranslation('briefing');
  const { name, birthDate, timeZone } = useBaby();
  const today = useToday(timeZone);
  const isOutdated = date < useDueBriefingDate(timeZone);
  return (
    <>
      <View>
        <Text variant="headline" className="text-center">
          {formatDate(date, 'dayMonth')}, {formatDate(date, 'weekday')}
        </Text>
        <Text tone="muted" className="text-center">
          {name} · {formatAge(birthDate, date)}
        </Text>
      </View>
      {date < today && (
        <Notice
          icon="time-outline"
          message={isOutdated ? t('outdated') : t('nextBriefing', { time: BRIEFING_TIME })}
        />
      )}
    </>
  );
}
