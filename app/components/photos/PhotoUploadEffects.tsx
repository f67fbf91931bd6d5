import { useEffect, useRef } from 'react';
import { PHOTO_REFRESH_QUERY_KEY } from '@/data/photos/photoCache';
import { STORAGE_EXCEEDED_CODE, uploadQueuedPhotos } from '@/data/photos/uploadPhotos';
import { getUploadQueue } from '@/data/photos/uploadQueue';
import { queryClient } from '@/data/queryClient';
import { RetryingTask } from '@/data/sync/retryingTask';
import { useStorageUsage } from '@/hooks/photos/useStorageUsage';
import { useServerMessage } from '@/hooks/useServerMessage';
import { navigationRef } from '@/navigation/navigationRef';
import { useBabies } from '@/stores/babies';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

const DEBOUNCE_MS = 1000;

const openPaywall = () => navigationRef.navigate('Paywall', { quota: 'storage' });

function useUploadLoop(): void {
  const account = useAccount();
  const babies = useBabies();
  const queue = getUploadQueue(account);
  const { usedBytes, limitBytes } = useStorageUsage();

  useEffect(() => {
    const loadUploads = () => queue.loadUploads(babies.map(({ id }) => id)).catch(showErrorToast);
    const timer = setTimeout(loadUploads, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [queue, babies]);

  useEffect(() => {
    const task = new RetryingTask(() => uploadQueuedPhotos(account, openPaywall));
    const unsubscribeFromQueue = queue.store.subscribe(({ uploads }, previous) => {
      if (uploads !== previous.uploads) void task.requestRun();
    });
    const unsubscribeFromSocket = account.realtime.messages.subscribe(({ type }) => {
      if (type === 'ready') void task.requestRun();
    });
    return () => {
      task.stop();
      unsubscribeFromQueue();
      unsubscribeFromSocket();
    };
  }, [account, queue]);

  useEffect(() => {
    if (usedBytes < limitBytes) queue.retryUploads(STORAGE_EXCEEDED_CODE).catch(showErrorToast);
  }, [queue, usedBytes, limitBytes]);
}

function usePhotoListInvalidation(): void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  useServerMessage(({ type }) => {
    if (type !== 'ready' && type !== 'photos.changed') return;
    clearTimeout(timer.current);
    timer.current = setTimeout(
      () => queryClient.invalidateQueries({ queryKey: [PHOTO_REFRESH_QUERY_KEY] }),
      DEBOUNCE_MS,
    );
  });
}

export function PhotoUploadEffects() {
  useUploadLoop();
  usePhotoListInvalidation();
  return null;
}
