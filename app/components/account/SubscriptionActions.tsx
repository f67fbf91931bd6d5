import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { invalidateAccountQueries } from '@/data/account/queries';
import { useBilling } from '@/hooks/account/useBilling';
import { usePlanState } from '@/hooks/account/usePlan';
import { formatDateTime } from '@/locales/format';
import { getDeviceTimeZone } from '@/platform/deviceTimeZone';
import { ActionButton } from './ActionButton';

export function SubscriptionActions() {
  const { t } = useTranslation('plans');
  const billing = useBilling();
  const { premiumEndsAt } = usePlanState();
  return (
    <>
      {premiumEndsAt !== null && (
        <Text variant="caption" tone="muted">
          {t('store.paidUntil', { time: formatDateTime(premiumEndsAt, getDeviceTimeZone()) })}
        </Text>
      )}
      <ActionButton
        variant="outline"
        label={t('store.manage')}
        runAction={() => billing.cancel().finally(invalidateAccountQueries)}
        fallbackError={t('store.unavailable')}
      />
    </>
  );
}
