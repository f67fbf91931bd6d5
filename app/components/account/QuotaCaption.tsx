import { QUOTAS, type QuotaName } from '@aydede/core/plans';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useQuota } from '@/hooks/account/useQuota';

/** Shows the remaining uses, or nothing if they are unlimited or not loaded. */
export function QuotaCaption({ quota }: { quota: QuotaName }) {
  const { t } = useTranslation('plans');
  const { remaining, limit } = useQuota(quota);
  if (remaining === null) return null;
  return (
    <Text variant="caption" tone="muted" className="text-center">
      {t(`remaining.${QUOTAS[quota].period}`, { remaining, limit })}
    </Text>
  );
}
