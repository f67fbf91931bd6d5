import { formatAllergens, type Allergen } from '@aydede/core/foods';
import type { FoodReaction } from '@aydede/core/records';
import { getLanguage, i18n } from '@/locales/i18n';

export function formatMinAge(months: number): string {
  if (months === 0) return i18n.t('foods:minAge.birth');
  if (months === Infinity) return i18n.t('foods:minAge.never');
  return months < 24
    ? i18n.t('foods:minAge.months', { months })
    : i18n.t('foods:minAge.years', { years: months / 12 });
}

export function formatReaction(reaction: FoodReaction): string {
  if (reaction === 'none') return i18n.t('foods:triedSummary');
  return i18n.t('foods:reactionSummary', { reaction: i18n.t(`foods:reactions.${reaction}`) });
}

export function formatAllergenList(allergens: readonly Allergen[]): string {
  return formatAllergens(allergens)[getLanguage()] || i18n.t('foods:noAllergens');
}
