import type { FoodCheckForm } from '@aydede/core/foods';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { getErrorCode } from '@/data/api/errors';
import { requestFoodCheck } from '@/data/foods/foodRequests';
import { useQuota } from '@/hooks/account/useQuota';
import { getLanguage } from '@/locales/i18n';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';

/** `reply` is set only while it answers `typedFood` with the current allergies and trials. */
export function useFoodCheck(typedFood: string) {
  const account = useAccount();
  const babyId = useBaby().id;
  const quota = useQuota('assistant');
  const { data, variables, error, mutateAsync, reset } = useMutation({
    mutationFn: (food: string) =>
      requestFoodCheck(account, { babyId, food, language: getLanguage() }),
    onSuccess: () => void quota.refreshQuota(),
  });

  useEffect(() => {
    if (!data) return;
    return account.recordEvents.subscribe(({ changes }) => {
      if (changes.some(({ kind }) => kind === 'allergy' || kind === 'foodTrial')) reset();
    });
  }, [account, data, reset]);

  async function submitFood({ food }: FoodCheckForm): Promise<void> {
    Keyboard.dismiss();
    if (!quota.checkQuota()) return;
    await mutateAsync(food).catch((requestError: unknown) => {
      if (!quota.handleQuotaError(requestError)) throw requestError;
    });
  }

  return {
    reply: variables === typedFood.trim() ? data : undefined,
    isOffline: getErrorCode(error) === 'network',
    submitFood,
  };
}
