import { z } from 'zod';
import { newBabySchema } from '../../babies';
import { EXPORT_FORMAT, EXPORT_VERSION, RECORD_ARRAY_NAMES } from '../../export';
import { isRunning, RECORD_KINDS, type CareEvent, type RecordKind } from '../../records';
import { FileError, RowError } from '../errors';
import { FileCollector, ROWS_PER_PROGRESS_REPORT } from '../fileCollector';
import type { ChildIdentity, FileContents, ReportProgress } from '../types';

const headerSchema = z.looseObject({ format: z.literal(EXPORT_FORMAT), version: z.number() });
const babiesSchema = z.array(newBabySchema);
const recordArraySchema = z.array(z.unknown()).default([]);
const ownedRecordSchema = z.looseObject({ babyId: z.string() });

function parseDocument(text: string): z.infer<typeof headerSchema> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new FileError('invalidJson');
  }
  const document = headerSchema.safeParse(json).data;
  if (!document) throw new FileError('notAnExport');
  if (document.version > EXPORT_VERSION) throw new FileError('newerVersion');
  return document;
}

function parseSection<Value>(schema: z.ZodType<Value>, name: string, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new FileError('invalidJson', name);
  return result.data;
}

/** Records keep their ids, so importing an export into the account that made it adds nothing. */
function readRecord(kind: RecordKind, value: unknown, children: readonly ChildIdentity[]) {
  const record = ownedRecordSchema.safeParse(value).data;
  const child = children.find(({ sourceId }) => sourceId === record?.babyId);
  if (!record || !child) throw new RowError('invalidValue', `${RECORD_ARRAY_NAMES[kind]}: babyId`);
  if (kind !== 'careEvent') return { child, changes: [{ kind, record }] };
  if (isRunning(record as CareEvent)) throw new RowError('unfinished');
  return { child, changes: [{ kind, record: { ...record, source: 'import' } }] };
}

export async function readAydedeJson(
  fileName: string,
  text: string,
  reportProgress: ReportProgress,
): Promise<FileContents> {
  const document = parseDocument(text);
  const collector = new FileCollector('aydede', fileName, 'account');
  const children = parseSection(babiesSchema, 'babies', document.babies).map(({ id, ...profile }) =>
    collector.addChild({ sourceId: id, profile }),
  );
  const items = RECORD_KINDS.flatMap((kind) => {
    const name = RECORD_ARRAY_NAMES[kind];
    const values = parseSection(recordArraySchema, name, document[name]);
    return values.map((value, index) => ({ kind, value, rowNumber: index + 1 }));
  });
  for (const [index, { kind, value, rowNumber }] of items.entries()) {
    if (index % ROWS_PER_PROGRESS_REPORT === 0) await reportProgress(index / items.length);
    collector.addRow(rowNumber, () => readRecord(kind, value, children));
  }
  return collector.getContents();
}
