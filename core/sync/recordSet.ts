import { getRecordKey, type CareEvent, type Change, type RecordKind } from '../records';

/** The server cuts `change` out of the stored JSON, so no other property may be an object. */
export interface StoredChange {
  change: Change;
  /** Original values of future `updatedAt` stamps that were capped; identifies their replays. */
  cappedStamps?: string[];
}

export function toCareEvent(change: Change | undefined): CareEvent | undefined {
  return change?.kind === 'careEvent' && !change.record.deleted ? change.record : undefined;
}

/** The stored records that one merge reads, and which of them it has modified. */
export class RecordSet {
  private readonly entries = new Map<string, StoredChange>();
  private readonly modifiedEntries = new Map<string, StoredChange>();

  constructor(storedChanges: readonly StoredChange[]) {
    for (const entry of storedChanges) {
      this.entries.set(getRecordKey(entry.change.kind, entry.change.record.id), entry);
    }
  }

  getEntry(kind: RecordKind, id: string): StoredChange | undefined {
    return this.entries.get(getRecordKey(kind, id));
  }

  putChange(change: Change, cappedStamps?: string[]): void {
    const key = getRecordKey(change.kind, change.record.id);
    const entry = { change, cappedStamps: cappedStamps ?? this.entries.get(key)?.cappedStamps };
    this.entries.set(key, entry);
    this.modifiedEntries.set(key, entry);
  }

  listCareEvents(): CareEvent[] {
    return [...this.entries.values()].flatMap(({ change }) => toCareEvent(change) ?? []);
  }

  listModified(): StoredChange[] {
    return [...this.modifiedEntries.values()];
  }
}
