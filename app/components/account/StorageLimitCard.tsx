import { getStorageLimitBytes } from '@aydede/core/plans';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { usePlan } from '@/hooks/account/usePlan';
import { formatBytes } from './planText';

export function StorageLimitCard() {
  const { t } = useTranslation('plans');
  const limit = formatBytes(getStorageLimitBytes(usePlan()));
  return (
    <EmptyState icon="images" title={t('reached.storage', { limit })} message={t('storageHint')} />
  );
}
