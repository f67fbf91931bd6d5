import {
  CARE_LOG_HEADER,
  EXPORT_FORMAT,
  EXPORT_VERSION,
  formatCareLogRows,
  type ExportHeader,
} from '@aydede/core/export';
import { toInstant } from '@aydede/core/time';
import { listBabies } from '../babies/queries';
import type { ServerContext } from '../context';
import { getUser } from '../users/queries';
import { readRecordBatches } from './recordBatches';

/** Serializes an object or array without its enclosing braces or brackets. */
const stringifyMembers = (value: object) => JSON.stringify(value).slice(1, -1);

/** Yields the JSON export in chunks: the header, then one array per export section. */
export async function* generateJsonExport(context: ServerContext, userId: string) {
  const header: ExportHeader = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: toInstant(context.getNowMs()),
    user: await getUser(context, userId),
  };
  yield `{${stringifyMembers(header)}`;
  for (const section of context.areas.flatMap((area) => area.exportSections ?? [])) {
    yield `,\n${JSON.stringify(section.name)}:[`;
    let separator = '';
    for await (const batch of section.readBatches(context, userId)) {
      if (batch.length === 0) continue;
      yield separator + stringifyMembers(batch);
      separator = ',\n';
    }
    yield ']';
  }
  yield '}\n';
}

export async function* generateCareLogCsv(context: ServerContext, userId: string) {
  yield CARE_LOG_HEADER;
  for (const baby of await listBabies(context, userId)) {
    for await (const events of readRecordBatches(context, userId, baby.id, 'careEvent')) {
      yield formatCareLogRows(baby, events);
    }
  }
}
