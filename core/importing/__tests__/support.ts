import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { readFiles } from '..';

export const HUCKLEBERRY_HEADER =
  'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes';

export function createFile(text, name = 'export.csv') {
  const bytes = Buffer.from(text);
  return { name, text, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export const createHuckleberryFile = (...rows) =>
  createFile([HUCKLEBERRY_HEADER, ...rows].join('\n'));

export function loadFixture(path) {
  const text = readFileSync(new URL(`./fixtures/${path}`, import.meta.url), 'utf8');
  return createFile(text, basename(path));
}

/** Reads `files` in UTC by default. A question that `answers` does not cover fails the test. */
export async function readRecords(files, answers = {}) {
  const questions = [];
  const contents = await readFiles([files].flat(), async (question) => {
    questions.push(question);
    const answer = { timeZone: 'UTC', ...answers }[question.topic];
    if (!answer) throw new Error(`Unexpected question: ${question.topic}`);
    return answer;
  });
  const records = contents.children.flatMap(({ entries }) =>
    entries.map(({ change }) => change.record),
  );
  return { ...contents, questions, records };
}

export const readFixture = (path, answers?) => readRecords(loadFixture(path), answers);

/** Returns the instant of `time` (`HH:mm` or `HH:mm:ss`, UTC) on `day` of March 2026. */
export const getInstant = (day, time) =>
  new Date(`2026-03-${String(day).padStart(2, '0')}T${time}Z`).toISOString();
