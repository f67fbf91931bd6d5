import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform, View } from 'react-native';
import { Button } from '@/components/ui';
import { formatDate } from '@/locales/format';
import { getLanguage } from '@/locales/i18n';
import type { DateTimeInputProps } from './types';

/** The pickers work on a `Date` in the device's zone; only its wall-clock fields are used. */
export function NativeDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const pickerProps = {
    mode,
    value: parseISO(mode === 'date' ? `${value}T12:00` : `2024-01-15T${value}`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
  };
  if (Platform.OS === 'android') {
    return (
      <Button
        variant="outline"
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        label={mode === 'date' ? formatDate(value) : value}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      />
    );
  }
  return (
    <View className="items-center">
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="spinner"
        themeVariant="dark"
        locale={getLanguage() === 'tr' ? 'tr-TR' : 'en-GB'}
      />
    </View>
  );
}
