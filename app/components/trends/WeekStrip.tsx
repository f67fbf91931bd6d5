import { addDaysToDate, listDates } from '@aydede/core/time';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { DateTimeSheet, IconButton, Text, TextLink } from '@/components/ui';
import { formatDate } from '@/locales/format';

interface DayButtonProps {
  date: string;
  weekdayName?: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function DayButton({ date, weekdayName, isSelected, isDisabled, onPress }: DayButtonProps) {
  return (
    <Pressable
      role="radio"
      aria-label={`${formatDate(date, 'dayMonth')}, ${formatDate(date, 'weekday')}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-12 flex-1 items-center justify-center rounded-card active:opacity-70 ${isSelected ? 'bg-white' : ''} ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Text variant="small" tone={isSelected ? 'purple' : 'muted'} maxFontSizeMultiplier={1.4}>
        {weekdayName}
      </Text>
      <Text variant="strong" tone={isSelected ? 'purple' : 'default'}>
        {parseISO(date).getDate()}
      </Text>
    </Pressable>
  );
}

interface WeekStripProps {
  value: string;
  minDate: string;
  maxDate: string;
  onChange(date: string): void;
}

/** Monday to Sunday around `value`; tapping the date above opens the date picker. */
export function WeekStrip({ value, minDate, maxDate, onChange }: WeekStripProps) {
  const { t } = useTranslation(['trends', 'common']);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monday = addDaysToDate(value, 1 - getISODay(parseISO(value)));
  const sunday = addDaysToDate(monday, 6);
  const weekdayNames = t('timeline.weekdays', { returnObjects: true });

  function selectNearestDate(date: string) {
    if (date < minDate) onChange(minDate);
    else onChange(date > maxDate ? maxDate : date);
  }

  // The negative margin keeps each day 44 points wide on a 320-point screen.
  return (
    <View className="-mx-2.5 -mt-2">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label={t('timeline.previousWeek')}
          isDisabled={monday <= minDate}
          onPress={() => selectNearestDate(addDaysToDate(value, -7))}
        />
        <TextLink label={formatDate(value)} onPress={() => setIsPickerOpen(true)} />
        <IconButton
          icon="chevron-forward"
          label={t('timeline.nextWeek')}
          isDisabled={sunday >= maxDate}
          onPress={() => selectNearestDate(addDaysToDate(value, 7))}
        />
      </View>
      <View role="radiogroup" aria-label={t('common:date')} className="flex-row">
        {listDates(monday, sunday).map((date, index) => (
          <DayButton
            key={date}
            date={date}
            weekdayName={weekdayNames[index]}
            isSelected={date === value}
            isDisabled={date < minDate || date > maxDate}
            onPress={() => onChange(date)}
          />
        ))}
      </View>
      {isPickerOpen && (
        <DateTimeSheet
          mode="date"
          label={t('common:date')}
          value={value}
          onChange={selectNearestDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
