import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './apiClient';

export function createEventChange(fields = {}) {
  const now = new Date().toISOString();
  return {
    kind: 'careEvent',
    record: { id: randomUUID(), type: 'diaper', startAt: now, updatedAt: now, ...fields },
  };
}

export function pushChanges(api, baby, changes) {
  return api.post('/sync', { babyId: baby.id, cursor: 0, changes });
}

/** Pulls every page and returns the live records. */
export async function pullRecords(api, baby) {
  const records = [];
  let page = { cursor: 0, more: true };
  while (page.more) {
    page = getSuccessBody(await api.post('/sync', { babyId: baby.id, cursor: page.cursor }));
    records.push(...page.changes.map(({ record }) => record));
  }
  return records.filter((record) => !record.deleted);
}
