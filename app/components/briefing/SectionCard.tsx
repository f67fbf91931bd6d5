import type { BriefingSection } from '@aydede/core/briefing';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnswerLine } from '@/components/guidance/AnswerLine';
import { Card, IconDisc, Text, TextLink, type IconName } from '@/components/ui';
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
  const navigation = useNavigation();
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
        <AnswerLine key={text} type="evidence" text={text} />
      ))}
      {type === 'milestone' && (
        <TextLink label={t('openMilestones')} onPress={() => navigation.navigate('Milestones')} />
      )}
    </Card>
  );
}
