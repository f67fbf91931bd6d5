import {
  assessRecipe,
  formatFinding,
  getRecipe,
  getRecipeMinAgeMonths,
  listRecipeAllergens,
} from '@aydede/core/foods';
import { MINUTE_MS } from '@aydede/core/time';
import { useTranslation } from 'react-i18next';
import { formatAllergenList, formatMinAge } from '@/components/foods/foodText';
import { RecipeInstructions } from '@/components/foods/RecipeInstructions';
import { VerdictCard } from '@/components/foods/VerdictCard';
import { MedicalNotice } from '@/components/safety/MedicalNotice';
import { Card, QueryFallback, Screen, Text } from '@/components/ui';
import { useFoodProfile } from '@/hooks/foods/useFoodProfile';
import { formatDuration } from '@/locales/format';
import { useLanguage } from '@/locales/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function RecipeScreen({ route }: ScreenProps<'Recipe'>) {
  const { t } = useTranslation('foods');
  const language = useLanguage();
  const { profile, pendingQuery } = useFoodProfile();
  const recipe = getRecipe(route.params.recipeCode);
  const assessment = profile && assessRecipe(recipe, profile);
  const summaryParts = [
    formatMinAge(getRecipeMinAgeMonths(recipe)),
    t(`textures.${recipe.texture}`),
    formatDuration(recipe.minutes * MINUTE_MS),
  ];
  return (
    <Screen title={t('recipe.title')}>
      <Card className="gap-1">
        <Text variant="headline" role="heading">
          {recipe.name[language]}
        </Text>
        <Text variant="caption" tone="muted">
          {summaryParts.join(' · ')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('allergens')}: {formatAllergenList(listRecipeAllergens(recipe))}
        </Text>
      </Card>
      {assessment ? (
        <VerdictCard
          verdict={assessment.verdict}
          reasons={assessment.findings.map((finding) => formatFinding(finding, language))}
        />
      ) : (
        <QueryFallback query={pendingQuery} />
      )}
      <RecipeInstructions recipe={recipe} />
      <MedicalNotice />
    </Screen>
  );
}
