import type { AnswerBlock } from '@aydede/core/guidance';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';

export function AnswerLine({ type, text }: AnswerBlock) {
  const { t } = useTranslation('guidance');
  switch (type) {
    case 'heading':
      return (
        <Text variant="strong" role="heading" className="pt-1">
          {text}
        </Text>
      );
    case 'paragraph':
      return <Text selectable>{text}</Text>;
    case 'tip':
      return (
        <View className="flex-row gap-2">
          <Text aria-hidden>•</Text>
          <Text selectable className="shrink">
            {text}
          </Text>
        </View>
      );
    case 'evidence':
      return (
        <View testID="evidence" className="flex-row gap-1.5">
          <Icon name="analytics" size={18} color={COLORS.sleep} />
          <Text variant="caption" tone="muted" accessibilityHint={t('fromLog')} className="shrink">
            {text}
          </Text>
        </View>
      );
    case 'footnote':
      return (
        <Text variant="small" tone="muted">
          {text}
        </Text>
      );
  }
}
