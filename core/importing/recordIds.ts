import { getLocalDate, getLocalTime } from '../time';
import { foldText } from './values/keywords';

export type IdPart = string | number | undefined;

/** 32-bit FNV-1a. It only has to tell apart the records of one type within one minute. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}

/**
 * Returns the wall-clock minute of `epochMs`. Unlike the instant, it is the same after a
 * spreadsheet drops the seconds or the co-carer chooses another time zone.
 */
export function getLocalMinute(epochMs: number, timeZone: string): string {
  return `${getLocalDate(epochMs, timeZone)}T${getLocalTime(epochMs, timeZone)}`;
}

/**
 * Derives a record's id from its content, so that importing it again finds the stored record.
 * These ids are stored on users' devices: changing the derivation would duplicate their records.
 */
export function createImportId(localTimestamp: string, parts: readonly IdPart[]): string {
  return `import-${localTimestamp}-${hashText(foldText(parts.join('|')))}`;
}
