import type { Listing } from '@aydede/core/market';
import { getLanguage, i18n } from './i18n';

export function formatPrice(priceTry: number): string {
  if (priceTry === 0) return i18n.t('free', { ns: 'market' });
  return `${new Intl.NumberFormat(getLanguage()).format(priceTry)} TL`;
}

/** A wanted listing has no price, so it shows its kind instead. */
export function formatListingPrice({ kind, priceTry }: Listing): string {
  return kind === 'wanted' ? i18n.t('kinds.wanted', { ns: 'market' }) : formatPrice(priceTry);
}
