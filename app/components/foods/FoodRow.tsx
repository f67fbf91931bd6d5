import type { GuideFood } from '@aydede/core/foods';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/locales/i18n';
import { CatalogueRow } from './CatalogueRow';
import { formatMinAge, formatReaction } from './foodText';

export function FoodRow({ food, verdict, reaction }: GuideFood) {
  const { t } = useTranslation('foods');
  const language = useLanguage();
  const navigation = useNavigation();
  const detail = reaction ? formatReaction(reaction) : formatMinAge(food.minAgeMonths);
  // "Not yet" would suggest that a food to avoid at every age becomes suitable later.
  const hidesVerdict = food.minAgeMonths === Infinity && !reaction;
  return (
    <CatalogueRow
      name={food.name[language]}
      verdict={verdict}
      status={hidesVerdict ? detail : `${t(`verdicts.${verdict}`)} · ${detail}`}
      allergens={food.allergens}
      onPress={() => navigation.navigate('Food', { foodCode: food.code })}
    />
  );
}
