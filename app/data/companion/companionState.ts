import type { Baby } from '@aydede/core/babies';
import type { CareStatus } from '@aydede/core/care';
import { getSelectedBaby, useBabiesStore } from '@/stores/babies';
import { useSessionStore } from '@/stores/session';
import { readAcknowledgedIds } from './commandInbox';

export interface BabyState {
  userId: string;
  baby: Baby;
  status: CareStatus;
}

/** What the watch, the widget and the timer displays are drawn from. */
export interface CompanionState {
  createdAtMs: number;
  acknowledgedIds: string[];
  babies: BabyState[];
  selectedBaby?: BabyState;
}

export async function readCompanionState(): Promise<CompanionState> {
  const createdAtMs = Date.now();
  const { account } = useSessionStore.getState();
  if (!account) return { createdAtMs, acknowledgedIds: [], babies: [] };

  // Read first, so that the statuses include the effect of every acknowledged command.
  const acknowledgedIds = await readAcknowledgedIds(account);
  const babiesState = useBabiesStore.getState();
  const babies = await Promise.all(
    (babiesState.babies ?? []).map(async (baby) => ({
      userId: account.userId,
      baby,
      status: await account.reader.getCareStatus(baby.id),
    })),
  );
  const selectedBaby = babies.find(({ baby }) => baby === getSelectedBaby(babiesState));
  return { createdAtMs, acknowledgedIds, babies, selectedBaby };
}
