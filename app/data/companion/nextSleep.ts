import { PREDICTION_HISTORY_MS, predictNextSleep, type SleepPrediction } from '@aydede/core/sleep';
import { useSessionStore } from '@/stores/session';
import type { CompanionState } from './companionState';

export async function readNextSleep(state: CompanionState): Promise<SleepPrediction | null> {
  const { account } = useSessionStore.getState();
  if (!account || !state.selectedBaby) return null;
  const { baby } = state.selectedBaby;
  const range = { startMs: state.createdAtMs - PREDICTION_HISTORY_MS, endMs: state.createdAtMs };
  const sleeps = await account.reader.listRecords(baby.id, 'careEvent', range);
  return predictNextSleep({ ...baby, sleeps, now: state.createdAtMs });
}
