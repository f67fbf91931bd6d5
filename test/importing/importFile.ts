import { planImport } from '@/data/importing/planImport';
import { saveImport } from '@/data/importing/saveImport';
import { readRecords } from '../../core/importing/__tests__/support';

export const ignoreProgress = () => {};

/** Imports `file` as the import screen does. `getBaby` chooses each child's baby. */
export async function importFile(store, file, getBaby) {
  const { children, skippedRows } = await readRecords(file);
  const assignments = await Promise.all(
    children.map(async (child) => ({ child, baby: await getBaby(child, children) })),
  );
  const planned = await planImport(store, assignments, ignoreProgress);
  const babyChanges = planned.map(({ baby, plan }) => ({
    babyId: baby.id,
    changes: plan.newChanges,
  }));
  const addedCount = await saveImport(store, babyChanges, ignoreProgress);
  return { addedCount, skippedRows, plan: planned[0].plan };
}
