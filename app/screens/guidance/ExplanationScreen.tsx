import { useTranslation } from 'react-i18next';
import { ExplanationCard } from '@/components/guidance/ExplanationCard';
import { MedicalNotice } from '@/components/safety/MedicalNotice';
import { RedFlagCard } from '@/components/safety/RedFlagCard';
import { Card, Screen, Text } from '@/components/ui';
import { formatDateTime } from '@/locales/format';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';

export function ExplanationScreen({ route }: ScreenProps<'Explanation'>) {
  const { t } = useTranslation('guidance');
  const { timeZone } = useBaby();
  const { exchange } = route.params;
  return (
    <Screen title={t('explainer.earlierTitle')}>
      <Card className="gap-1">
        <Text selectable>{exchange.text}</Text>
        <Text variant="caption" tone="muted">
          {formatDateTime(exchange.createdAt, timeZone)}
        </Text>
      </Card>
      {exchange.redFlag && <RedFlagCard redFlag={exchange.redFlag} />}
      <ExplanationCard reply={exchange} />
      <MedicalNotice />
    </Screen>
  );
}
