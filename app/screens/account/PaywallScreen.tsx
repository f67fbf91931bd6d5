import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanComparison } from '@/components/account/PlanComparison';
import { QuotaLimitCard } from '@/components/account/QuotaLimitCard';
import { StorageLimitCard } from '@/components/account/StorageLimitCard';
import { Screen } from '@/components/ui';
import { usePlan } from '@/hooks/account/usePlan';
import type { ScreenProps } from '@/navigation/routes';

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation('plans');
  const { quota } = route.params;
  const isFree = usePlan() === 'free';
  const [wasFree] = useState(isFree);
  const isLimitRaised = quota !== undefined && wasFree && !isFree;

  // An upgrade returns to the action that the limit interrupted.
  useEffect(() => {
    if (isLimitRaised) navigation.goBack();
  }, [isLimitRaised, navigation]);

  return (
    <Screen title={t('title')}>
      {quota === 'storage' && <StorageLimitCard />}
      {quota !== 'storage' && quota !== undefined && <QuotaLimitCard quotaName={quota} />}
      {(isFree || quota === undefined) && <PlanComparison />}
    </Screen>
  );
}
