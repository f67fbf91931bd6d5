import { listGuideRecipes, type FoodProfile, type GuideRecipe } from '@aydede/core/foods';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useCatalogueListProps } from '@/hooks/foods/useCatalogueListProps';
import { RecipeRow } from './RecipeRow';

export function RecipeList({ profile, query }: { profile: FoodProfile; query: string }) {
  const { t } = useTranslation('foods');
  const listProps = useCatalogueListProps<GuideRecipe>(query);
  const recipes = useMemo(() => listGuideRecipes(profile, query), [profile, query]);
  return (
    <FlashList
      {...listProps}
      data={recipes}
      keyExtractor={({ recipe }) => recipe.code}
      renderItem={({ item }) => <RecipeRow {...item} />}
      ListEmptyComponent={<EmptyState icon="restaurant" message={t('guide.noMatch')} />}
    />
  );
}
