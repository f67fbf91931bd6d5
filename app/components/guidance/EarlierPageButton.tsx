import type { GuidanceKind } from '@aydede/core/guidance';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useGuidanceHistory } from '@/hooks/guidance/useGuidanceHistory';
import { showErrorToast } from '@/stores/toast';

export function EarlierPageButton({ kind }: { kind: GuidanceKind }) {
  const { t } = useTranslation('guidance');
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = useGuidanceHistory(kind);
  if (!hasNextPage) return null;
  return (
    <Button
      variant="plain"
      label={t('showEarlier')}
      isLoading={isFetchingNextPage}
      onPress={() => fetchNextPage({ throwOnError: true }).catch(showErrorToast)}
    />
  );
}
