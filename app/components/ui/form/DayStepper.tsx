import { addDaysToDate } from '@aydede/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRelativeDate } from '@/locales/format';
import { IconButton } from '../IconButton';
import { TextLink } from '../TextLink';
import { DateTimeSheet } from './DateTimeSheet';

interface DayStepperProps {
  value: string;
  today: string;
  maxDate?: string;
  onChange(date: string): void;
}

/** Steps one day at a time; tapping the date opens the date picker. */
export function DayStepper({ value, today, maxDate, onChange }: DayStepperProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon="chevron-back"
        label={t('previousDay')}
        onPress={() => onChange(addDaysToDate(value, -1))}
      />
      <TextLink label={formatRelativeDate(value, today)} onPress={() => setIsPickerOpen(true)} />
      <IconButton
        icon="chevron-forward"
        label={t('nextDay')}
        isDisabled={maxDate !== undefined && value >= maxDate}
        onPress={() => onChange(addDaysToDate(value, 1))}
      />
      {isPickerOpen && (
        <DateTimeSheet
          mode="date"
          label={t('date')}
          value={value}
          onChange={(date) => onChange(maxDate && date > maxDate ? maxDate : date)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
