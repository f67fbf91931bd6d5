import { GROWTH_UNITS, type GrowthChange, type GrowthIndicator } from '@aydede/core/growth';
import { formatNumber } from '@/locales/format';
import { i18n } from '@/locales/i18n';

export function formatGrowthValue(indicator: GrowthIndicator, value: number): string {
  return `${formatNumber(value, indicator === 'weight' ? 3 : 1)} ${GROWTH_UNITS[indicator]}`;
}

function formatDifference(indicator: GrowthIndicator, amount: number): string {
  const text =
    indicator === 'weight' ? `${formatNumber(amount * 1000, 0)} g` : `${formatNumber(amount)} cm`;
  return amount > 0 ? `+${text}` : text;
}

export function formatGrowthChange(
  indicator: GrowthIndicator,
  { amount, amountPerWeek }: GrowthChange,
): string {
  const difference = formatDifference(indicator, amount);
  if (indicator !== 'weight' || amountPerWeek === null) return difference;
  const rate = formatDifference(indicator, amountPerWeek);
  return i18n.t('trends:growth.changeWithRate', { difference, rate });
}
