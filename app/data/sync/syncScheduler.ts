import { refreshBabies, removeLocalBaby } from '@/data/babies/babyCache';
import { useBabiesStore } from '@/stores/babies';
import { useSyncStore } from '@/stores/sync';
import type { Account } from '../account';
import { getErrorCode } from '../api/errors';
import { RetryingTask } from './retryingTask';
import { getSyncPosition, syncBaby, type SendSyncRequest } from './syncBaby';

type SyncDependencies = Omit<Account, 'sync'>;

/** Decides when to sync: after a local edit, a socket message and every reconnection. */
export class SyncScheduler {
  private readonly babyTasks = new Map<string, RetryingTask>();
  private readonly babyListTask = new RetryingTask(() =>
    this.trackFailure(refreshBabies(this.account)),
  );
  private readonly unsubscribers: (() => void)[];
  private isStopped = false;

  constructor(private readonly account: SyncDependencies) {
    this.unsubscribers = [
      account.recordEvents.subscribe(({ babyId, origin }) => {
        if (origin === 'local') void this.requestBabySync(babyId);
      }),
      account.realtime.messages.subscribe((message) => {
        if (message.type === 'ready' || message.type === 'babies.changed')
          void this.requestFullSync();
        if (message.type === 'care.changed')
          void this.syncToRevision(message.babyId, message.revision);
      }),
      useBabiesStore.subscribe(({ babies }, previous) => {
        const addedBabies = babies?.filter(
          ({ id }) => !previous.babies?.some((baby) => baby.id === id),
        );
        addedBabies?.forEach(({ id }) => void this.requestBabySync(id));
      }),
    ];
  }

  async requestFullSync(): Promise<void> {
    const babies = useBabiesStore.getState().babies ?? [];
    await Promise.all([
      this.babyListTask.requestRun(),
      ...babies.map(({ id }) => this.requestBabySync(id)),
    ]);
  }

  /** Resolves when the baby is in sync or a retry is scheduled; it never rejects. */
  requestBabySync(babyId: string): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    const task =
      this.babyTasks.get(babyId) ??
      new RetryingTask(() => this.trackFailure(this.runBabySync(babyId)));
    this.babyTasks.set(babyId, task);
    return task.requestRun();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    [this.babyListTask, ...this.babyTasks.values()].forEach((task) => task.stop());
  }

  private async syncToRevision(babyId: string, revision: number): Promise<void> {
    const { cursor } = await getSyncPosition(this.account, babyId);
    if (cursor !== revision) await this.requestBabySync(babyId);
  }

  private async runBabySync(babyId: string): Promise<void> {
    const sendRequest: SendSyncRequest = async (request) =>
      (await this.account.api.post('/sync', request)).data;
    try {
      await syncBaby(this.account, sendRequest, babyId);
    } catch (error) {
      // The code is checked, not the status: a proxy's 403 must not delete local data.
      if (getErrorCode(error) !== 'not_member') throw error;
      await removeLocalBaby(this.account, babyId);
    }
    // A reply that arrived after the baby's removal has stored records and a cursor again.
    const isRemoved = useBabiesStore.getState().babies?.every(({ id }) => id !== babyId);
    if (isRemoved && !this.isStopped) await this.account.deleteBabyData(babyId);
  }

  private async trackFailure(attempt: Promise<void>): Promise<void> {
    try {
      await attempt;
      useSyncStore.setState({ isOffline: false });
    } catch (error) {
      if (!this.isStopped) useSyncStore.setState({ isOffline: true });
      throw error;
    }
  }
}
