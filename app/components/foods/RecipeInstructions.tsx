import { getFood, type Recipe } from '@aydede/core/foods';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, RowGroup, Text } from '@/components/ui';
import { useLanguage } from '@/locales/i18n';

export function RecipeInstructions({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation('foods');
  const language = useLanguage();
  return (
    <Card className="gap-2">
      <Text variant="heading" role="heading">
        {t('recipe.ingredients')}
      </Text>
      <RowGroup>
        {recipe.ingredients.map(({ foodCode, quantity, unit }) => (
          <View key={foodCode} className="flex-row flex-wrap justify-between gap-x-3 py-2">
            <Text>{getFood(foodCode).name[language]}</Text>
            <Text variant="strong">{t(`units.${unit}`, { quantity })}</Text>
          </View>
        ))}
      </RowGroup>
      <Text variant="heading" role="heading">
        {t('recipe.steps')}
      </Text>
      {recipe.steps[language].map((step, index) => (
        <View key={step} className="flex-row gap-3">
          <Text variant="mono">{index + 1}</Text>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
      <Text variant="caption" tone="muted">
        {t('recipe.footnote')}
      </Text>
    </Card>
  );
}
