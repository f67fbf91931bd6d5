import { getFood, type Recipe } from '@aydede/core/foods';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, Icon, RowGroup, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useLanguage } from '@/locales/i18n';

export function RecipeInstructions({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation('foods');
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <Card className="gap-2">
      <Text variant="heading" role="heading">
        {t('recipe.ingredients')}
      </Text>
      <RowGroup>
        {recipe.ingredients.map(({ foodCode, quantity, unit }) => (
          <Pressable
            key={foodCode}
            role="button"
            onPress={() => navigation.navigate('Food', { foodCode })}
            className="min-h-11 flex-row items-center gap-2 py-1 active:opacity-70"
          >
            <Text className="flex-1">{getFood(foodCode).name[language]}</Text>
            <Text variant="strong" className="shrink">
              {t(`units.${unit}`, { quantity })}
            </Text>
            <Icon name="chevron-forward" size={16} color={COLORS.muted} />
          </Pressable>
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
