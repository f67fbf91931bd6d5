import type { DoseRequest } from '@aydede/core/medications';
import type { Dose } from '@aydede/core/records';
import { getLocalDate } from '@aydede/core/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ErrorText, Text } from '@/components/ui';
import { useRecordDose } from '@/hooks/health/useRecordDose';
import { useToday } from '@/hooks/useClock';
import { formatDateTime, formatTime } from '@/locales/format';
import { formatDoseGiven, formatMedication } from '@/locales/healthText';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';

/** A scheduled or as-needed dose, with who gave it and the button that records it. */
export function DoseRow({ medication, scheduledAt, doses }: DoseRequest & { doses: Dose[] }) {
  const { t } = useTranslation('health');
  const { userId } = useAccount();
  const baby = useBaby();
  const today = useToday(baby.timeZone);
  const recordDose = useRecordDose();
  const isGiven = scheduledAt !== undefined && doses.length > 0;

  function formatSlotTime(instant: string): string {
    const isToday = getLocalDate(Date.parse(instant), baby.timeZone) === today;
    return isToday ? formatTime(instant, baby.timeZone) : formatDateTime(instant, baby.timeZone);
  }

  return (
    <View testID="dose-row" className="py-2.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {scheduledAt ? (
            <Text variant="mono">{formatSlotTime(scheduledAt)}</Text>
          ) : (
            <Text variant="caption" tone="muted">
              {t('medicines.asNeeded')}
            </Text>
          )}
          <Text variant="strong">{formatMedication(medication)}</Text>
        </View>
        <Chip
          icon={isGiven ? 'checkmark' : undefined}
          label={t(isGiven ? 'doses.given' : 'doses.markGiven')}
          isSelected={!isGiven}
          onPress={() => recordDose({ medication, scheduledAt })}
        />
      </View>
      {doses.map((dose) => (
        <Text key={dose.id} variant="caption" tone="muted">
          {formatDoseGiven(dose, baby, userId)}
        </Text>
      ))}
      {doses.length > 1 && <ErrorText message={t('doses.recordedTwice')} />}
    </View>
  );
}
