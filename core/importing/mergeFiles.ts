import { getRecordKey, MAX_NOTE_LENGTH, type DraftChange } from '../records';
import type { FileContents, ImportChild, ImportEntry, ReportProgress, SkippedRow } from './types';
import { toNameKey } from './values/keywords';

const ENTRIES_PER_PROGRESS_REPORT = 5000;

const isIdentified = ({ sourceId, profile }: ImportChild) => Boolean(sourceId || profile.name);

function isSameChild(first: ImportChild, second: ImportChild): boolean {
  if (first.sourceId && second.sourceId) return first.sourceId === second.sourceId;
  const firstName = toNameKey(first.profile.name);
  return firstName !== '' && firstName === toNameKey(second.profile.name);
}

function mergeChild(target: ImportChild, source: ImportChild): void {
  target.sourceId ||= source.sourceId;
  if (source.profile.birthDate || !target.profile.name) target.profile = source.profile;
  target.fileNames = [...new Set([...target.fileNames, ...source.fileNames])];
  target.entries = target.entries.concat(source.entries);
}

/**
 * Rows that name no child join the only child that there can be. With several named children, or
 * two files of the same table, which may be twins', they stay apart and the user assigns them.
 */
function groupChildren(appFiles: readonly FileContents[]): ImportChild[] {
  const fileChildren = appFiles.flatMap((file) => file.children);
  const children: ImportChild[] = [];
  const addChild = (child: ImportChild, target?: ImportChild) =>
    target ? mergeChild(target, child) : children.push(child);

  for (const child of fileChildren.filter(isIdentified)) {
    const target = children.find((other) => isSameChild(child, other));
    addChild(child, target);
  }
  const unnamedTables = appFiles
    .filter((file) => !file.children.every(isIdentified))
    .map((file) => file.tableName);
  const hasRepeatedTable = new Set(unnamedTables).size < unnamedTables.length;
  const isSingleChild = children.length <= 1 && !hasRepeatedTable;
  for (const child of fileChildren.filter((candidate) => !isIdentified(candidate))) {
    addChild(child, isSingleChild ? children[0] : undefined);
  }
  return children;
}

/** The id ignores the note, so a duplicate can carry text that the kept record lacks. */
function mergeNotes(kept: DraftChange['record'], duplicate: DraftChange['record']): void {
  const notes = [kept, duplicate].flatMap((record) => ('note' in record && record.note) || []);
  const note = [...new Set(notes)].join('\n');
  if (note && note.length <= MAX_NOTE_LENGTH) Object.assign(kept, { note });
}

async function removeDuplicates(
  child: ImportChild,
  reportProgress: ReportProgress,
): Promise<SkippedRow[]> {
  const entriesByKey = new Map<string, ImportEntry>();
  const duplicateRows: SkippedRow[] = [];
  for (const [index, entry] of child.entries.entries()) {
    if (index % ENTRIES_PER_PROGRESS_REPORT === 0) await reportProgress(1);
    const { change, fileName, rowNumber } = entry;
    const key = getRecordKey(change.kind, change.record.id);
    const keptEntry = entriesByKey.get(key);
    if (keptEntry) {
      mergeNotes(keptEntry.change.record, change.record);
      duplicateRows.push({ fileName, rowNumber, reason: 'duplicate', detail: '' });
    } else {
      entriesByKey.set(key, entry);
    }
  }
  child.entries = [...entriesByKey.values()];
  return duplicateRows;
}

/** Combines `files` into one list of distinct records per child. */
export async function mergeFiles(files: readonly FileContents[], reportProgress: ReportProgress) {
  const apps = [...new Set(files.map(({ app }) => app))];
  const children = apps.flatMap((app) => groupChildren(files.filter((file) => file.app === app)));
  const skippedRowLists = files.map((file) => file.skippedRows);
  for (const child of children) skippedRowLists.push(await removeDuplicates(child, reportProgress));
  return { apps, children, skippedRows: skippedRowLists.flat() };
}
