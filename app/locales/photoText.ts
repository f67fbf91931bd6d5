import type { Baby } from '@aydede/core/babies';
import { formatBytes } from '@/components/account/planText';
import { formatAge } from './format';
import { i18n } from './i18n';

export function formatStorageUsage(usage: { usedBytes: number; limitBytes: number }): string {
  return i18n.t('storage.usage', {
    ns: 'photos',
    used: formatBytes(usage.usedBytes),
    limit: formatBytes(usage.limitBytes),
  });
}

export function formatAgeInPhoto({ birthDate }: Baby, date: string): string {
  return date < birthDate ? i18n.t('beforeBirth', { ns: 'photos' }) : formatAge(birthDate, date);
}
