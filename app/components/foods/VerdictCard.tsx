import type { Verdict } from '@aydede/core/foods';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { formatAge } from '@/locales/format';
import { useBaby } from '@/stores/babies';
import { VerdictDisc } from './VerdictDisc';

export function VerdictCard({
  verdict,
  reasons,
  children,
}: PropsWithChildren<{ verdict: Verdict; reasons: string[] }>) {
  const { t } = useTranslation('foods');
  const { name, birthDate, timeZone } = useBaby();
  const today = useToday(timeZone);
  return (
    <Card testID="verdict-card" aria-live="polite" className="gap-3">
      <View className="flex-row items-center gap-3">
        <VerdictDisc verdict={verdict} size={48} />
        <View className="flex-1">
          <Text variant="headline" role="heading">
            {t(`verdicts.${verdict}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {t('verdictFor', { name, age: formatAge(birthDate, today) })}
          </Text>
        </View>
      </View>
      {[...new Set(reasons)].map((reason) => (
        <Text key={reason}>{reason}</Text>
      ))}
      {children}
    </Card>
  );
}
