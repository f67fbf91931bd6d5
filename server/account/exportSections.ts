import { RECORD_ARRAY_NAMES } from '@aydede/core/export';
import { RECORD_KINDS, type RecordKind } from '@aydede/core/records';
import type { ExportSection } from '../area';
import { listBabies } from '../babies/queries';
import { babies, memberships } from '../babies/tables';
import { records } from '../sync/tables';
import { readRecordBatches } from './recordBatches';

const babiesSection: ExportSection = {
  name: 'babies',
  tables: [babies, memberships],
  async *readBatches(context, userId) {
    yield await listBabies(context, userId);
  },
};

function createRecordSection(kind: RecordKind): ExportSection {
  return {
    name: RECORD_ARRAY_NAMES[kind],
    tables: [records],
    async *readBatches(context, userId) {
      for (const baby of await listBabies(context, userId)) {
        yield* readRecordBatches(context, userId, baby.id, kind);
      }
    },
  };
}

export const BABY_EXPORT_SECTIONS = [babiesSection, ...RECORD_KINDS.map(createRecordSection)];
