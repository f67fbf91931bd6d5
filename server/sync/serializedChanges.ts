import { getRecordKey, type Change } from '@aydede/core/records';
import type { StoredChange, SyncReply } from '@aydede/core/sync';
import type { Cipher } from '../crypto/cipher';
import type { RecordRow } from './recordRows';

// Stored JSON is copied into the reply, because parsing a page only to serialize it again is slow.

export interface SerializedChange {
  recordKey: string;
  json: string;
}

export type SyncResult = Omit<SyncReply, 'changes'> & { changes: SerializedChange[] };

const CHANGE_PREFIX = '{"change":';

export function serializeChange(change: Change): SerializedChange {
  return { recordKey: getRecordKey(change.kind, change.record.id), json: JSON.stringify(change) };
}

export function decryptSerializedChange(cipher: Cipher, row: RecordRow): SerializedChange {
  const recordKey = getRecordKey(row.kind, row.id);
  // Either `{"change":{…}}` or `{"change":{…},"cappedStamps":[…]}`.
  const storedJson = cipher.decrypt(recordKey, row.payload).toString();
  const hasOnlyChange = storedJson.startsWith(CHANGE_PREFIX) && storedJson.endsWith('}}}');
  if (hasOnlyChange) return { recordKey, json: storedJson.slice(CHANGE_PREFIX.length, -1) };
  return serializeChange((JSON.parse(storedJson) as StoredChange).change);
}

/** Returns the JSON text of the `SyncReply`. */
export function serializeSyncReply({ changes, ...otherFields }: SyncResult): string {
  const otherFieldsJson = JSON.stringify(otherFields).slice(1, -1);
  const changesJson = changes.map(({ json }) => json).join(',');
  return `{${otherFieldsJson},"changes":[${changesJson}]}`;
}
