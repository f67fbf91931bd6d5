import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui';
import { useUnsyncedCounts } from '@/hooks/useOutbox';
import { useAccount } from '@/stores/session';
import { useSyncStore } from '@/stores/sync';
import { showToast } from '@/stores/toast';

/** A record that is sent faster than this never shows the badge. */
const SLOW_SYNC_MS = 1500;

function useIsSyncSlow(hasPendingChanges: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsSlow(hasPendingChanges),
      hasPendingChanges ? SLOW_SYNC_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [hasPendingChanges]);
  return isSlow && hasPendingChanges;
}

export function OfflineBadge() {
  const { t } = useTranslation('care');
  const { sync } = useAccount();
  const { isOffline } = useSyncStore();
  const { pendingCount } = useUnsyncedCounts();
  const isSlow = useIsSyncSlow(pendingCount > 0);
  if (!isOffline && !isSlow) return null;

  function explainAndRetry() {
    showToast({ message: t('sync.explanation') });
    void sync.requestFullSync();
  }

  return (
    <Chip
      icon={isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline'}
      label={pendingCount > 0 ? t('sync.pending', { pendingCount }) : t('sync.offline')}
      onPress={explainAndRetry}
    />
  );
}
