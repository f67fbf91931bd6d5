import type { SqlDatabase } from './sqlDatabase';

/** The `babyId` of documents that belong to the account rather than to one baby. */
export const ACCOUNT_SCOPE = '';

/** Encrypted local JSON values that do not sync: cursors, caches and upload queues. */
export class DocumentStore {
  constructor(private readonly database: SqlDatabase) {}

  async getDocument<Value>(babyId: string, key: string): Promise<Value | null> {
    const [row] = await this.database.getAllAsync<{ json: string }>(
      'select json from documents where baby_id = ? and key = ?',
      [babyId, key],
    );
    return row ? (JSON.parse(row.json) as Value) : null;
  }

  /** Lists the documents whose key starts with `keyPrefix`, ordered by key. */
  async listDocuments<Value>(babyId: string, keyPrefix: string): Promise<Value[]> {
    const rows = await this.database.getAllAsync<{ json: string }>(
      'select json from documents where baby_id = ? and key >= ? and key < ? order by key',
      [babyId, keyPrefix, `${keyPrefix}\uffff`],
    );
    return rows.map(({ json }) => JSON.parse(json) as Value);
  }

  async setDocument(babyId: string, key: string, value: unknown): Promise<void> {
    await this.database.runAsync('insert or replace into documents values (?, ?, ?)', [
      babyId,
      key,
      JSON.stringify(value),
    ]);
  }

  async deleteDocument(babyId: string, key: string): Promise<void> {
    await this.database.runAsync('delete from documents where baby_id = ? and key = ?', [
      babyId,
      key,
    ]);
  }

  async deleteBabyDocuments(babyId: string): Promise<void> {
    await this.database.runAsync('delete from documents where baby_id = ?', [babyId]);
  }
}
