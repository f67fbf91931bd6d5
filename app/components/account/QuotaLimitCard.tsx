import type { QuotaName } from '@aydede/core/plans';
import { getLocalDate } from '@aydede/core/time';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, QueryFallback, Text } from '@/components/ui';
import { useQuota } from '@/hooks/account/useQuota';
import { useUsage } from '@/hooks/account/useUsage';
import { useToday } from '@/hooks/useClock';
import { formatRelativeDate, formatTime } from '@/locales/format';
import { getDeviceTimeZone } from '@/platform/deviceTimeZone';

/** Says which limit was reached and when it resets. */
export function QuotaLimitCard({ quotaName }: { quotaName: QuotaName }) {
  const { t } = useTranslation('plans');
  const usageQuery = useUsage();
  const { limit, resetsAt } = useQuota(quotaName);
  const timeZone = getDeviceTimeZone();
  const today = useToday(timeZone);
  if (!usageQuery.data) return <QueryFallback query={usageQuery} />;
  if (resetsAt === null) return <EmptyState icon="checkmark" message={t('availableAgain')} />;
  return (
    <Card className="items-center">
      <Text variant="heading" role="heading" className="mb-2 text-center">
        {t(`reached.${quotaName}`, { limit })}
      </Text>
      <Text variant="caption" tone="muted">
        {t('resetsAt')}
      </Text>
      <Text variant="monoHero">{formatTime(resetsAt, timeZone)}</Text>
      <Text variant="caption" tone="muted">
        {formatRelativeDate(getLocalDate(Date.parse(resetsAt), timeZone), today)}
      </Text>
    </Card>
  );
}
