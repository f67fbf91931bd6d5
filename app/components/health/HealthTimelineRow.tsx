import type { Dose, Temperature } from '@aydede/core/records';
import { getLocalDate } from '@aydede/core/time';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { TimelineRow } from '@/components/care/TimelineRow';
import { COLORS } from '@/constants/theme';
import { formatDate, formatTime } from '@/locales/format';
import { formatCelsius } from '@/locales/healthText';
import { formatMemberName } from '@/locales/memberNames';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';

interface HealthTimelineRowProps {
  record: Dose | Temperature;
  /** A record of another day also shows its own date. */
  date: string;
  isUnsent?: boolean;
}

export const HealthTimelineRow = memo(function HealthTimelineRow({
  record,
  date,
  isUnsent,
}: HealthTimelineRowProps) {
  const { t } = useTranslation('care');
  const navigation = useNavigation();
  const baby = useBaby();
  const isOwnRecord = useAccount().userId === record.authorId;
  const isTemperature = 'celsius' in record;
  const recordDate = getLocalDate(Date.parse(record.at), baby.timeZone);
  return (
    <TimelineRow
      icon={isTemperature ? 'thermometer' : 'medical'}
      color={COLORS.white}
      title={isTemperature ? formatCelsius(record.celsius) : record.name}
      details={[
        !isTemperature && record.dose,
        isUnsent && t('notSent'),
        !isOwnRecord && t('loggedBy', { name: formatMemberName(baby, record.authorId) }),
        record.note,
      ]}
      time={formatTime(record.at, baby.timeZone)}
      timeCaption={recordDate === date ? undefined : formatDate(recordDate, 'short')}
      onPress={() =>
        navigation.navigate(isTemperature ? 'TemperatureEditor' : 'DoseEditor', {
          recordId: record.id,
        })
      }
    />
  );
});
