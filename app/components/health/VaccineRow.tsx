import type { ScheduledVaccine } from '@aydede/core/vaccines';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui';
import { formatDate } from '@/locales/format';
import { CheckIcon } from './CheckIcon';

export function VaccineRow({ vaccine, onPress }: { vaccine: ScheduledVaccine; onPress(): void }) {
  const { t } = useTranslation('health');
  const { name, group, status, givenAt, whoAdvice } = vaccine;

  function formatStatus(): string {
    if (givenAt && !vaccine.isDateEstimated)
      return t('vaccines.givenOn', { date: formatDate(givenAt, 'medium') });
    if (status === 'optional') return t('vaccines.optionalAge', { age: vaccine.ageMonths });
    const label = t(`vaccines.status.${status}`);
    return group === 'custom' ? `${label} · ${formatDate(vaccine.dueDate, 'medium')}` : label;
  }

  const statusText = formatStatus();
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${statusText}`}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-70"
    >
      <CheckIcon isChecked={status === 'done'} />
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        <Text variant="caption" tone={status === 'overdue' ? 'danger' : 'default'}>
          {statusText}
        </Text>
        {whoAdvice !== null && (
          <Text variant="small" tone="muted">
            {t('vaccines.who', { advice: whoAdvice })}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
