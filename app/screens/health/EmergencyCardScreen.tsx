import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmergencyQrCard } from '@/components/health/EmergencyQrCard';
import { EmergencySummary } from '@/components/health/EmergencySummary';
import { Button, Card, LoadingState, QueryFallback, Screen, SwitchRow } from '@/components/ui';
import { replaceCardToken, updateCard } from '@/data/health/emergencyCard';
import { useEmergencyCard } from '@/hooks/health/useEmergencyCard';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';
import { requestConfirmation } from '@/stores/dialog';
import { useAccount } from '@/stores/session';
import { showErrorToast, showToast } from '@/stores/toast';

export function EmergencyCardScreen({ navigation }: ScreenProps<'EmergencyCard'>) {
  const { t } = useTranslation('health');
  const account = useAccount();
  const babyId = useBaby().id;
  const { card, refreshQuery } = useEmergencyCard(babyId);
  const enabledMutation = useMutation({
    mutationFn: (enabled: boolean) => updateCard(account, babyId, { enabled }),
    onError: showErrorToast,
  });
  const tokenMutation = useMutation({
    mutationFn: () => replaceCardToken(account, babyId),
    onSuccess: () => showToast({ message: t('emergency.replaced') }),
    onError: showErrorToast,
  });

  function confirmRevocation(action: 'disable' | 'replace'): Promise<boolean> {
    return requestConfirmation({
      title: t(`emergency.${action}.title`),
      message: t('emergency.revocationWarning'),
      confirmLabel: t(`emergency.${action}.confirm`),
      isDestructive: true,
    });
  }

  async function setEnabled(isEnabled: boolean) {
    if (isEnabled || (await confirmRevocation('disable'))) enabledMutation.mutate(isEnabled);
  }

  async function replaceToken() {
    if (await confirmRevocation('replace')) tokenMutation.mutate();
  }

  return (
    <Screen title={t('emergency.title')}>
      {card ? (
        <>
          <Card padding="rows">
            <SwitchRow
              label={t('emergency.switchLabel')}
              hint={t('emergency.switchHint')}
              value={card.enabled}
              onChange={setEnabled}
            />
          </Card>
          {enabledMutation.isPending && <LoadingState />}
          {card.enabled && card.url !== null && <EmergencyQrCard url={card.url} />}
          <EmergencySummary details={card} />
          <Button
            variant="outline"
            icon="create-outline"
            label={t('emergency.edit')}
            onPress={() => navigation.navigate('EmergencyCardEditor', { details: card })}
          />
          {card.enabled && (
            <Button
              variant="plain"
              label={t('emergency.replace.open')}
              isLoading={tokenMutation.isPending}
              onPress={replaceToken}
            />
          )}
        </>
      ) : (
        <QueryFallback query={refreshQuery} />
      )}
    </Screen>
  );
}
