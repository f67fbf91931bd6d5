import type { Exchange } from '@aydede/core/guidance';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, Icon, QueryFallback, RowGroup, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useGuidanceHistory } from '@/hooks/guidance/useGuidanceHistory';
import { formatDateTime } from '@/locales/format';
import { useBaby } from '@/stores/babies';
import { EarlierPageButton } from './EarlierPageButton';

function HistoryRow({ exchange }: { exchange: Exchange<'explainer'> }) {
  const navigation = useNavigation();
  const details = [
    formatDateTime(exchange.createdAt, useBaby().timeZone),
    exchange.causes[0]?.title,
  ];
  return (
    <Pressable
      role="button"
      aria-label={exchange.text}
      onPress={() => navigation.navigate('Explanation', { exchange })}
      className="flex-row items-center gap-2 py-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text numberOfLines={2}>{exchange.text}</Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-forward" color={COLORS.muted} />
    </Pressable>
  );
}

/** `shownId` is the exchange that the screen already shows in full. */
export const ExplainerHistory = memo(function ExplainerHistory({ shownId }: { shownId?: string }) {
  const { t } = useTranslation('guidance');
  const history = useGuidanceHistory('explainer');
  if (!history.data) return <QueryFallback query={history} />;
  if (history.data.length === 0) {
    return (
      <Text tone="muted" className="p-3 text-center">
        {t('explainer.empty')}
      </Text>
    );
  }
  const exchanges = history.data.filter(({ id }) => id !== shownId);
  if (exchanges.length === 0) return null;
  return (
    <Card padding="rows">
      <RowGroup>
        <Text variant="heading" role="heading" className="py-3">
          {t('explainer.history')}
        </Text>
        {exchanges.map((exchange) => (
          <HistoryRow key={exchange.id} exchange={exchange} />
        ))}
      </RowGroup>
      <EarlierPageButton kind="explainer" />
    </Card>
  );
});
