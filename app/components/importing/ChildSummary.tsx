import type { ImportCategory } from '@aydede/core/importing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc, Notice, Text, ValueRow, type IconName } from '@/components/ui';
import { EVENT_APPEARANCE } from '@/constants/careEvents';
import type { PlannedAssignment } from '@/data/importing/planImport';
import { formatDate } from '@/locales/format';

const CATEGORY_APPEARANCE: Record<ImportCategory, { icon: IconName; color?: string }> = {
  sleep: EVENT_APPEARANCE.sleep_night,
  breast: EVENT_APPEARANCE.breast,
  bottle: EVENT_APPEARANCE.bottle,
  solid: EVENT_APPEARANCE.solid,
  diaper: EVENT_APPEARANCE.diaper,
  pump: EVENT_APPEARANCE.pump,
  measurement: { icon: 'trending-up' },
  temperature: { icon: 'thermometer' },
  dose: { icon: 'eyedrop' },
  medication: { icon: 'medkit' },
  vaccine: { icon: 'shield-checkmark' },
  allergy: { icon: 'bandage' },
  appointment: { icon: 'calendar' },
  tooth: { icon: 'happy' },
  milestone: { icon: 'ribbon' },
  foodTrial: { icon: 'nutrition' },
};
const CATEGORIES = Object.keys(CATEGORY_APPEARANCE) as ImportCategory[];

function CategoryCount({ category, count }: { category: ImportCategory; count?: number }) {
  const { t } = useTranslation('importing');
  if (!count) return null;
  const { icon, color } = CATEGORY_APPEARANCE[category];
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconDisc name={icon} color={color} size={28} />
      <Text className="flex-1">{t(`categories.${category}`)}</Text>
      <Text variant="mono">{t('count', { count })}</Text>
    </View>
  );
}

interface ChildSummaryProps {
  assignment: PlannedAssignment;
  isOnlyChild: boolean;
  onChangeBaby(): void;
}

export function ChildSummary({ assignment, isOnlyChild, onChangeBaby }: ChildSummaryProps) {
  const { t } = useTranslation('importing');
  const { child, baby, plan } = assignment;
  const dates = [...new Set([plan.firstDate, plan.lastDate])].flatMap((date) =>
    date ? formatDate(date, 'medium') : [],
  );
  const captions = [
    isOnlyChild ? '' : t('preview.source', { name: child.profile.name || child.fileNames[0] }),
    dates.join(' – '),
    plan.existingCount > 0 ? t('preview.existing', { count: plan.existingCount }) : '',
  ];
  return (
    <View className="gap-2 border-t border-hairline">
      <View>
        <ValueRow label={t('preview.baby')} value={baby.name} onPress={onChangeBaby} />
        {captions.filter(Boolean).map((caption) => (
          <Text key={caption} variant="caption" tone="muted">
            {caption}
          </Text>
        ))}
      </View>
      {CATEGORIES.map((category) => (
        <CategoryCount key={category} category={category} count={plan.counts[category]} />
      ))}
      {plan.beforeBirthCount > 0 && (
        <Notice message={t('preview.beforeBirth', { count: plan.beforeBirthCount })} />
      )}
    </View>
  );
}
