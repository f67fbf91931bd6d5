import { GIGABYTE, MEGABYTE, QUOTAS, type QuotaName } from '@aydede/core/plans';
import { formatNumber } from '@/locales/format';
import { i18n } from '@/locales/i18n';

export function formatBytes(byteCount: number): string {
  return byteCount >= GIGABYTE
    ? `${formatNumber(byteCount / GIGABYTE)} GB`
    : `${formatNumber(byteCount / MEGABYTE)} MB`;
}

export function formatQuotaLimit(quotaName: QuotaName, limit: number | null): string {
  if (limit === null) return i18n.t('unlimited', { ns: 'plans' });
  return i18n.t(`limit.${QUOTAS[quotaName].period}`, { ns: 'plans', limit });
}
