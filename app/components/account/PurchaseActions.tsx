import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Notice, Text, TextLink } from '@/components/ui';
import { invalidateAccountQueries } from '@/data/account/queries';
import { useBilling } from '@/hooks/account/useBilling';
import { usePlanState } from '@/hooks/account/usePlan';
import { showToast } from '@/stores/toast';
import { ActionButton } from './ActionButton';

/** Offers the store's product. It renders nothing where no store is set up. */
export function PurchaseActions() {
  const { t } = useTranslation(['plans', 'common']);
  const billing = useBilling();
  const isTrialAvailable = usePlanState().trialEndsAt === null;
  const offerQuery = useQuery({ queryKey: ['offer'], queryFn: billing.getOffer });
  const offer = offerQuery.data;

  async function purchasePremium() {
    const outcome = await billing.purchase().finally(invalidateAccountQueries);
    if (outcome !== 'cancelled') showToast({ message: t(`store.${outcome}`) });
  }

  async function restorePurchases() {
    await billing.restorePurchases().finally(invalidateAccountQueries);
    const { plan } = await billing.getPlan();
    showToast({ message: t(plan === 'premium' ? 'store.purchased' : 'store.nothingToRestore') });
  }

  if (offerQuery.isLoadingError) {
    return (
      <Notice icon="cloud-offline-outline" message={t('store.unavailable')}>
        <TextLink label={t('common:retry')} onPress={offerQuery.refetch} />
      </Notice>
    );
  }
  if (!offer) return null;
  return (
    <>
      <ActionButton
        variant={isTrialAvailable ? 'outline' : 'solid'}
        label={t('store.buy', { price: offer.price })}
        runAction={purchasePremium}
        fallbackError={t('store.failed')}
      />
      <Text variant="small" tone="muted" className="text-center">
        {t(offer.isAutoRenewing ? 'store.renewingTerms' : 'store.prepaidTerms')}
      </Text>
      <ActionButton
        variant="plain"
        label={t('store.restore')}
        runAction={restorePurchases}
        fallbackError={t('store.unavailable')}
      />
    </>
  );
}
