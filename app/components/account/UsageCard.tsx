import { getStorageLimitBytes, QUOTA_NAMES, type QuotaName } from '@aydede/core/plans';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup, ValueRow } from '@/components/ui';
import { usePlan } from '@/hooks/account/usePlan';
import { useQuota } from '@/hooks/account/useQuota';
import { useUser } from '@/stores/session';
import { formatBytes, formatQuotaLimit } from './planText';

function QuotaRow({ quotaName }: { quotaName: QuotaName }) {
  const { t } = useTranslation('plans');
  const { remaining, limit } = useQuota(quotaName);
  const value =
    remaining === null
      ? formatQuotaLimit(quotaName, limit)
      : t('remaining.short', { remaining, limit });
  return <ValueRow label={t(`features.${quotaName}`)} value={value} />;
}

export function UsageCard() {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const plan = usePlan();
  const { storageUsedBytes } = useUser();
  return (
    <Card padding="rows">
      <RowGroup>
        <ValueRow
          label={t('plan')}
          value={t(`names.${plan}`)}
          icon="chevron-forward"
          onPress={() => navigation.navigate('Paywall', {})}
        />
        {QUOTA_NAMES.map((quotaName) => (
          <QuotaRow key={quotaName} quotaName={quotaName} />
        ))}
        <ValueRow
          label={t('features.storage')}
          value={`${formatBytes(storageUsedBytes)} / ${formatBytes(getStorageLimitBytes(plan))}`}
        />
      </RowGroup>
    </Card>
  );
}
