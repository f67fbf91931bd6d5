import type { BriefingSection } from '@aydede/core/briefing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, IconDisc, Text, type IconName } from '@/components/ui';
import { COLORS } from '@/constants/theme';

const SECTION_ICONS: Record<BriefingSection['type'], { name: IconName; color?: string }> = {
  focus: { name: 'sparkles' },
  stage: { name: 'sunny' },
  sleep: { name: 'moon', color: COLORS.sleep },
  feeding: { name: 'heart', color: COLORS.feed },
  milestone: { name: 'ribbon' },
  activity: { name: 'balloon', color: COLORS.diaper },
};

export function SectionCard({
  section: { type, title, paragraphs, evidence = [] },
}: {
  section: BriefingSection;
}) {
  const { t } = useTranslation('briefing');
  return (
    <Card testID={`briefing-${type}`} className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconDisc {...SECTION_ICONS[type]} />
        <View className="flex-1">
          <Text variant="caption" tone="muted">
            {t(`sections.${type}`)}
          </Text>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </View>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      {evidence.map((text) => (
        <View key={text} className="flex-row gap-2">
          <Icon name="analytics-outline" size={18} color={COLORS.muted} />
          <Text variant="caption" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}
