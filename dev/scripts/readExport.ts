import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import {
  QUESTION_OPTIONS,
  readFiles,
  REFUSAL_MESSAGES,
  SKIP_MESSAGES,
  type ImportFile,
  type Question,
} from '@aydede/core/importing';
import { isTimeZone } from '@aydede/core/time';

const OPTION_NAMES: Record<Question['topic'], string> = {
  timeZone: 'zone',
  dateOrder: 'date-order',
  volumeUnit: 'volume-unit',
  weightUnit: 'weight-unit',
  lengthUnit: 'length-unit',
  milk: 'milk',
};

const USAGE = `Usage: read-export FILE ${Object.values(OPTION_NAMES)
  .map((name) => `[--${name} VALUE]`)
  .join(' ')}`;

function getAnswer({ topic, example }: Question, options: Record<string, unknown>): string {
  const optionName = OPTION_NAMES[topic];
  if (topic === 'timeZone') {
    const timeZone = String(options[optionName] ?? 'UTC');
    if (!isTimeZone(timeZone)) throw new Error(`--zone "${timeZone}" is not an IANA time zone`);
    return timeZone;
  }
  const choices = QUESTION_OPTIONS[topic];
  const answer = choices.find((choice) => choice === options[optionName]);
  if (answer) return answer;
  const subject = example ? `"${example}"` : 'this file';
  throw new Error(
    `What is the ${optionName.replace('-', ' ')} of ${subject}? Pass --${optionName} ${choices.join('|')}`,
  );
}

async function openFile(path: string): Promise<ImportFile> {
  // npm runs scripts in the package root and stores the caller's directory in INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
  const { size } = await stat(absolutePath);
  return { name: basename(path), sizeBytes: size, readBytes: () => readFile(absolutePath) };
}

async function readExport() {
  const { positionals, values: options } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.values(OPTION_NAMES).map((name) => [name, { type: 'string' }] as const),
    ),
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);

  const { apps, children, skippedRows, refusedFiles } = await readFiles(
    [await openFile(path)],
    async (question) => getAnswer(question, options),
  );
  const [refusal] = refusedFiles;
  if (refusal) {
    throw new Error([REFUSAL_MESSAGES[refusal.reason], refusal.detail].filter(Boolean).join(': '));
  }
  return {
    format: apps[0],
    changes: children.flatMap(({ entries, profile, sourceId }) => {
      const child = children.length > 1 ? profile.name || sourceId : undefined;
      return entries.map(({ change }) => ({ ...change, child }));
    }),
    skipped: skippedRows.map(({ rowNumber, reason, detail }) => ({
      row: rowNumber,
      code: reason,
      reason: SKIP_MESSAGES[reason],
      detail,
    })),
  };
}

try {
  console.log(JSON.stringify(await readExport(), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
