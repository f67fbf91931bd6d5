import { useMutation } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { refreshRemoteQueries } from '@/data/social/remoteQueries';
import { requestConfirmation, type Confirmation } from '@/stores/dialog';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

type RemoteAction = (api: AxiosInstance) => Promise<unknown>;

/** Runs a request, after an optional confirmation, and then reloads the screen or shows the error. */
export function useRemoteAction() {
  const { api } = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: RemoteAction) => action(api),
    onSuccess: refreshRemoteQueries,
    onError: showErrorToast,
  });

  async function runAction(action: RemoteAction, confirmation?: Confirmation): Promise<void> {
    if (!confirmation || (await requestConfirmation({ ...confirmation, isDestructive: true })))
      mutate(action);
  }

  return { runAction, isPending };
}
