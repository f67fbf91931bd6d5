import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text, TextLink } from '@/components/ui';
import { usePlan } from '@/hooks/account/usePlan';
import { PlanCard } from './PlanCard';
import { PurchaseActions } from './PurchaseActions';
import { SubscriptionActions } from './SubscriptionActions';
import { TrialActions } from './TrialActions';

export function PlanComparison() {
  const { t } = useTranslation(['plans', 'account']);
  const navigation = useNavigation();
  const plan = usePlan();
  return (
    <>
      <PlanCard plan="premium" isCurrent={plan !== 'free'}>
        {plan === 'premium' ? (
          <SubscriptionActions />
        ) : (
          <>
            <TrialActions />
            <PurchaseActions />
          </>
        )}
      </PlanCard>
      <PlanCard plan="free" isCurrent={plan === 'free'}>
        <Text variant="caption" tone="muted">
          {t('alwaysFree')}
        </Text>
      </PlanCard>
      <TextLink label={t('account:privacy.title')} onPress={() => navigation.navigate('Privacy')} />
    </>
  );
}
