import { CHECKLIST_AGES, type MilestoneItem } from '@aydede/core/milestones';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, Text } from '@/components/ui';

interface ChecklistStepperProps {
  checklistAge: number;
  checklist: MilestoneItem[];
  onChange(checklistAge: number): void;
}

/** The age and progress of a checklist, with buttons for the adjacent ones. */
export function ChecklistStepper({ checklistAge, checklist, onChange }: ChecklistStepperProps) {
  const { t } = useTranslation('health');
  const index = CHECKLIST_AGES.indexOf(checklistAge);
  const previousAge = CHECKLIST_AGES[index - 1] ?? checklistAge;
  const nextAge = CHECKLIST_AGES[index + 1] ?? checklistAge;
  const achievedCount = checklist.filter(({ achievedAt }) => achievedAt).length;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label={t('milestones.previous')}
          isDisabled={previousAge === checklistAge}
          onPress={() => onChange(previousAge)}
        />
        <View className="flex-1 items-center">
          <Text variant="heading" role="heading" className="text-center">
            {t('milestones.byAge', { age: checklistAge })}
          </Text>
          <Text
            variant="monoLarge"
            testID="milestone-progress"
          >{`${achievedCount}/${checklist.length}`}</Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('milestones.next')}
          isDisabled={nextAge === checklistAge}
          onPress={() => onChange(nextAge)}
        />
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-hairline">
        <View
          className="h-2 rounded-full bg-diaper"
          style={{ width: `${(100 * achievedCount) / checklist.length}%` }}
        />
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        {t('milestones.explanation')}
      </Text>
    </Card>
  );
}
