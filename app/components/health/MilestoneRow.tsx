import type { MilestoneItem } from '@aydede/core/milestones';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { formatDate } from '@/locales/format';
import { CheckIcon } from './CheckIcon';

interface MilestoneRowProps {
  milestone: MilestoneItem;
  onToggle(): void;
  onEditDate(): void;
}

export function MilestoneRow({
  milestone: { title, achievedAt },
  onToggle,
  onEditDate,
}: MilestoneRowProps) {
  const { t } = useTranslation('health');
  const isAchieved = achievedAt !== null;
  return (
    <View className="flex-row items-center">
      <Pressable
        role="checkbox"
        aria-checked={isAchieved}
        onPress={onToggle}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-1.5 active:opacity-70"
      >
        <CheckIcon isChecked={isAchieved} />
        <View className="flex-1">
          <Text>{title}</Text>
          {isAchieved && (
            <Text variant="small" tone="muted">
              {formatDate(achievedAt, 'medium')}
            </Text>
          )}
        </View>
      </Pressable>
      <View className="w-11">
        {isAchieved && (
          <IconButton
            icon="calendar-outline"
            label={t('milestones.changeDate', { title })}
            onPress={onEditDate}
          />
        )}
      </View>
    </View>
  );
}
