import { getFood } from '@aydede/core/foods';
import { TrialForm } from '@/components/foods/TrialForm';
import { QueryFallback, Screen } from '@/components/ui';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { useLanguage } from '@/locales/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';

export function FoodTrialScreen({ route }: ScreenProps<'FoodTrial'>) {
  const { foodCode } = route.params;
  const language = useLanguage();
  const trialQuery = useRecordSnapshot(useBaby().id, 'foodTrial', foodCode);
  return (
    <Screen title={getFood(foodCode).name[language]}>
      {trialQuery.isSuccess ? (
        <TrialForm foodCode={foodCode} trial={trialQuery.data} />
      ) : (
        <QueryFallback query={trialQuery} />
      )}
    </Screen>
  );
}
