import type { GuideFood } from '@aydede/core/foods';
import { useNavigation } from '@react-navigation/native';
import { useLanguage } from '@/locales/i18n';
import { CatalogueRow } from './CatalogueRow';
import { formatStatus } from './foodText';

export function FoodRow({ food, reaction, ...status }: GuideFood) {
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <CatalogueRow
      name={food.name[language]}
      verdict={status.verdict}
      status={formatStatus(status, reaction)}
      allergens={food.allergens}
      onPress={() => navigation.navigate('Food', { foodCode: food.code })}
    />
  );
}
