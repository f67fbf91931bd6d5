import { assessFoods, getFood, listRecipesWithFood } from '@aydede/core/foods';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailsCard } from '@/components/foods/DetailsCard';
import { formatAllergenList, formatMinAge } from '@/components/foods/foodText';
import { RecipeRow } from '@/components/foods/RecipeRow';
import { TrialLink } from '@/components/foods/TrialLink';
import { VerdictCard } from '@/components/foods/VerdictCard';
import { MedicalNotice } from '@/components/safety/MedicalNotice';
import { QueryFallback, Screen, Text } from '@/components/ui';
import { useFoodProfile } from '@/hooks/foods/useFoodProfile';
import { useLanguage } from '@/locales/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function FoodScreen({ route }: ScreenProps<'Food'>) {
  const { t } = useTranslation('foods');
  const language = useLanguage();
  const { profile, pendingQuery } = useFoodProfile();
  const food = getFood(route.params.foodCode);
  const assessment = profile && assessFoods([food], profile);
  const recipes = profile ? listRecipesWithFood(profile, food) : [];
  return (
    <Screen title={food.name[language]}>
      {assessment ? (
        <VerdictCard
          verdict={assessment.verdict}
          reasons={assessment.findings.map(({ reason }) => reason[language])}
        />
      ) : (
        <QueryFallback query={pendingQuery} />
      )}
      <DetailsCard
        details={[
          { label: t('age'), text: formatMinAge(food.minAgeMonths) },
          { label: t('allergens'), text: formatAllergenList(food.allergens) },
          { label: t('serving'), text: food.serving[language] },
        ]}
      />
      <TrialLink foodCode={food.code} />
      {recipes.length > 0 && (
        <View>
          <Text variant="heading" role="heading" className="py-2">
            {t('guide.tabs.recipes')}
          </Text>
          {recipes.map((item) => (
            <RecipeRow key={item.recipe.code} {...item} />
          ))}
        </View>
      )}
      <MedicalNotice />
    </Screen>
  );
}
