import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { getErrorCode } from '@/data/api/errors';
import { getErrorMessage } from '@/locales/errorMessages';
import { Button } from './Button';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message: string;
}

export function EmptyState({ icon, title, message, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <Card padding="large" className="items-center gap-3">
      <IconDisc name={icon} size={48} />
      {title !== undefined && (
        <Text variant="heading" className="text-center">
          {title}
        </Text>
      )}
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {children}
    </Card>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View className="items-center p-8">
      <ActivityIndicator aria-label={t('loading')} size="large" color={COLORS.white} />
    </View>
  );
}

/** What to show for a query that has no data: a spinner, or its error with a retry button. */
export function QueryFallback({ query }: { query: { error: unknown; refetch(): unknown } }) {
  const { t } = useTranslation();
  if (!query.error) return <LoadingState />;
  return (
    <EmptyState
      icon={getErrorCode(query.error) === 'network' ? 'cloud-offline' : 'alert-circle'}
      message={getErrorMessage(query.error)}
    >
      <Button variant="outline" label={t('retry')} onPress={query.refetch} />
    </EmptyState>
  );
}
