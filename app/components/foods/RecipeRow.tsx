import { getRecipeMinAgeMonths, listRecipeAllergens, type GuideRecipe } from '@aydede/core/foods';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/locales/i18n';
import { CatalogueRow } from './CatalogueRow';
import { formatMinAge } from './foodText';

export function RecipeRow({ recipe, verdict }: GuideRecipe) {
  const { t } = useTranslation('foods');
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <CatalogueRow
      name={recipe.name[language]}
      verdict={verdict}
      status={`${t(`verdicts.${verdict}`)} · ${formatMinAge(getRecipeMinAgeMonths(recipe))}`}
      allergens={listRecipeAllergens(recipe)}
      onPress={() => navigation.navigate('Recipe', { recipeCode: recipe.code })}
    />
  );
}
