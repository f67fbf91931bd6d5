import type { BabyProfile } from '@aydede/core/babies';
import {
  createEmptyPlan,
  extendPlan,
  type ImportChild,
  type ImportPlan,
  type StoredState,
} from '@aydede/core/importing';
import { getRecordKey, type DraftChange } from '@aydede/core/records';
import { getSum } from '@aydede/core/statistics';
import type { LocalStore } from '../database/localStore';
import { createBatchRunner, type ProgressListener } from './batches';
import { listUndoPeriods, type UndoPeriod } from './importHistory';
import { listStoredRows, toRecordKey, type StoredRow } from './storedRows';

/** An existing baby, or one that is created when the import is saved. */
export type TargetBaby = BabyProfile & { id: string };

export interface Assignment {
  child: ImportChild;
  baby: TargetBaby;
}

export interface PlannedAssignment extends Assignment {
  plan: ImportPlan;
}

/** A record that Undo removed counts as absent, unlike one that a carer chose to delete. */
function toStoredState({ deleted, updatedAt }: StoredRow, undoPeriods: UndoPeriod[]): StoredState {
  if (!deleted) return 'live';
  const wasUndone = undoPeriods.some(
    ({ startAt, endAt }) => updatedAt >= startAt && updatedAt <= endAt,
  );
  return wasUndone ? 'absent' : 'deleted';
}

/** Compares each child's entries with what its baby already has. Nothing is written. */
export async function planImport(
  store: LocalStore,
  assignments: readonly Assignment[],
  onProgress: ProgressListener,
): Promise<PlannedAssignment[]> {
  const entryCount = getSum(assignments.map(({ child }) => child.entries.length));
  const runBatches = createBatchRunner(entryCount, onProgress);
  const undoPeriods = await listUndoPeriods(store);
  const plannedAssignments: PlannedAssignment[] = [];
  // Two overlapping files can be assigned to one baby as separate children.
  const plannedKeys = new Set<string>();

  for (const { child, baby } of assignments) {
    const plan = createEmptyPlan();
    await runBatches(child.entries, async (entries) => {
      const keys = entries.map(({ change }) => toRecordKey(change));
      const rows = await listStoredRows(store, baby.id, keys);
      const rowsByKey = new Map(rows.map((row) => [getRecordKey(row.kind, row.id), row]));
      function getStoredState({ kind, record }: DraftChange): StoredState {
        const key = getRecordKey(kind, record.id);
        if (plannedKeys.has(`${baby.id}/${key}`)) return 'live';
        const row = rowsByKey.get(key);
        return row ? toStoredState(row, undoPeriods) : 'absent';
      }
      extendPlan(plan, entries, { baby, nowMs: store.clock.getNowMs(), getStoredState });
      for (const { kind, id } of keys) plannedKeys.add(`${baby.id}/${getRecordKey(kind, id)}`);
    });
    plannedAssignments.push({ child, baby, plan });
  }
  return plannedAssignments;
}
