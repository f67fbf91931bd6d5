import { listRecipeAllergens, type GuideRecipe } from '@aydede/core/foods';
import { useNavigation } from '@react-navigation/native';
import { useLanguage } from '@/locales/i18n';
import { CatalogueRow } from './CatalogueRow';
import { formatStatus } from './foodText';

export function RecipeRow({ recipe, ...status }: GuideRecipe) {
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <CatalogueRow
      name={recipe.name[language]}
      verdict={status.verdict}
      status={formatStatus(status)}
      allergens={listRecipeAllergens(recipe)}
      onPress={() => navigation.navigate('Recipe', { recipeCode: recipe.code })}
    />
  );
}
