import { TRIAL_DAYS } from '@aydede/core/plans';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { invalidateAccountQueries } from '@/data/account/queries';
import { useBilling } from '@/hooks/account/useBilling';
import { usePlanState } from '@/hooks/account/usePlan';
import { formatDateTime } from '@/locales/format';
import { getDeviceTimeZone } from '@/platform/deviceTimeZone';
import { requestConfirmation } from '@/stores/dialog';
import { showToast } from '@/stores/toast';
import { ActionButton } from './ActionButton';

export function TrialActions() {
  const { t } = useTranslation('plans');
  const billing = useBilling();
  const { plan, trialEndsAt } = usePlanState();

  async function startTrial() {
    await billing.startTrial().finally(invalidateAccountQueries);
    showToast({ message: t('trial.started') });
  }

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: t('trial.cancel.title'),
      message: t('trial.cancel.message'),
      confirmLabel: t('trial.cancel.confirm'),
      cancelLabel: t('trial.cancel.keep'),
    });
    if (isConfirmed) await billing.cancel().finally(invalidateAccountQueries);
  }

  if (trialEndsAt === null) {
    return (
      <>
        <ActionButton label={t('trial.start', { days: TRIAL_DAYS })} runAction={startTrial} />
        <Text variant="small" tone="muted" className="text-center">
          {t('trial.terms')}
        </Text>
      </>
    );
  }
  const time = formatDateTime(trialEndsAt, getDeviceTimeZone());
  return (
    <>
      <Text variant="caption" tone="muted">
        {plan === 'trial' ? t('trial.endsAt', { time }) : t('errors.trial_used')}
      </Text>
      {plan === 'trial' && (
        <ActionButton
          variant="outline"
          label={t('trial.cancel.open')}
          runAction={confirmCancellation}
        />
      )}
    </>
  );
}
