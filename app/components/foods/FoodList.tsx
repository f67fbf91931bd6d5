import {
  FOOD_FILTERS,
  listGuideFoods,
  SOLIDS_START_MONTHS,
  type FoodCategory,
  type FoodFilter,
  type FoodProfile,
  type GuideFood,
} from '@aydede/core/foods';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ChipGroup, EmptyState, Notice, Text } from '@/components/ui';
import { useCatalogueListProps } from '@/hooks/foods/useCatalogueListProps';
import { FoodRow } from './FoodRow';

type ListItem = FoodCategory | GuideFood;

function insertCategoryHeadings(items: GuideFood[]): ListItem[] {
  return items.flatMap((item, index) => {
    const { category } = item.food;
    return category && category !== items[index - 1]?.food.category ? [category, item] : [item];
  });
}

export function FoodList({ profile, query }: { profile: FoodProfile; query: string }) {
  const { t } = useTranslation('foods');
  const [filter, setFilter] = useState<FoodFilter>('all');
  const listProps = useCatalogueListProps<ListItem>(`${filter}/${query}`);
  const items = useMemo(() => {
    const foods = listGuideFoods(profile, query, filter);
    return query ? foods : insertCategoryHeadings(foods);
  }, [filter, profile, query]);
  const isBeforeSolids = profile.ageMonths < SOLIDS_START_MONTHS;
  return (
    <>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <ChipGroup
            label={t('guide.filter')}
            options={FOOD_FILTERS.map((value) => ({ value, label: t(`guide.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </ScrollView>
      </View>
      <FlashList<ListItem>
        {...listProps}
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? `category/${item}` : item.food.code)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text variant="heading" role="heading" className="py-2">
              {t(`categories.${item}`)}
            </Text>
          ) : (
            <FoodRow {...item} />
          )
        }
        ListHeaderComponent={
          isBeforeSolids ? (
            <View className="pb-2">
              <Notice message={t('guide.beforeSolids')} />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="nutrition"
            message={t(filter === 'tried' && !query ? 'guide.noneTried' : 'guide.noMatch')}
          />
        }
      />
    </>
  );
}
