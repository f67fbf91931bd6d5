import { formatAllergens, type Allergen, type GuideStatus } from '@aydede/core/foods';
import type { FoodReaction } from '@aydede/core/records';
import { getLanguage, i18n } from '@/locales/i18n';

export function formatMinAge(months: number): string {
  if (months === 0) return i18n.t('foods:minAge.birth');
  if (months === Infinity) return i18n.t('foods:minAge.never');
  return months < 24
    ? i18n.t('foods:minAge.months', { months })
    : i18n.t('foods:minAge.years', { years: months / 12 });
}

function formatReaction(reaction: FoodReaction): string {
  if (reaction === 'none') return i18n.t('foods:triedSummary');
  return i18n.t('foods:reactionSummary', { reaction: i18n.t(`foods:reactions.${reaction}`) });
}

/** Formats the verdict with the main fact behind it. */
export function formatStatus(
  { verdict, minAgeMonths, hasAllergyOrReaction }: GuideStatus,
  reaction: FoodReaction | null = null,
): string {
  const verdictText = i18n.t(`foods:verdicts.${verdict}`);
  if (reaction) return `${verdictText} · ${formatReaction(reaction)}`;
  // "Not yet" would suggest that a food to avoid at every age becomes suitable later.
  if (minAgeMonths === Infinity) return formatMinAge(minAgeMonths);
  return `${verdictText} · ${hasAllergyOrReaction ? i18n.t('foods:allergySummary') : formatMinAge(minAgeMonths)}`;
}

export function formatAllergenList(allergens: readonly Allergen[]): string {
  return formatAllergens(allergens)[getLanguage()] || i18n.t('foods:noAllergens');
}
