import { MAX_DOSE_TIMES } from '@aydede/core/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Chip, DateTimeSheet, Text } from '@/components/ui';

const INITIAL_TIME = '09:00';

/** The daily times of a medication, as chips that open the time picker. */
export function DoseTimesField({
  value: times,
  onChange,
}: {
  value: string[];
  onChange(times: string[]): void;
}) {
  const { t } = useTranslation('health');
  // An index equal to `times.length` adds a time.
  const [editedIndex, setEditedIndex] = useState<number>();
  const otherTimes = times.filter((_, index) => index !== editedIndex);

  function openPicker(index: number) {
    Keyboard.dismiss();
    setEditedIndex(index);
  }

  return (
    <View className="gap-2 py-3">
      <Text variant="strong">{t('medicines.times')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {times.map((time, index) => (
          <Chip key={time} isSelected label={time} onPress={() => openPicker(index)} />
        ))}
        {times.length < MAX_DOSE_TIMES && (
          <Chip
            icon="add"
            label={t('medicines.addTime')}
            onPress={() => openPicker(times.length)}
          />
        )}
      </View>
      {times.length === 0 && (
        <Text variant="caption" tone="muted">
          {t('medicines.noTimes')}
        </Text>
      )}
      {editedIndex !== undefined && (
        <DateTimeSheet
          mode="time"
          label={t('medicines.times')}
          value={times[editedIndex] ?? INITIAL_TIME}
          onChange={(time) => onChange([...new Set([...otherTimes, time])].sort())}
          onClear={editedIndex < times.length ? () => onChange(otherTimes) : undefined}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </View>
  );
}
