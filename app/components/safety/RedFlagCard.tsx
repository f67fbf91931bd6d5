import { getUrgentAdvice, type RedFlag } from '@aydede/core/safety';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useLanguage } from '@/locales/i18n';
import { CallButtons } from './CallButtons';

export function RedFlagCard({ redFlag }: { redFlag: RedFlag }) {
  const { title, advice, phoneNumbers } = getUrgentAdvice(redFlag, useLanguage());
  // iOS has no live regions, so the card announces itself.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View role="alert" className="gap-2 rounded-card bg-danger p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="warning" size={24} />
        <Text variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="caption">{advice}</Text>
      <CallButtons phoneNumbers={phoneNumbers} />
    </View>
  );
}
