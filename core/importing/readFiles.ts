import { readCsv } from './csv/readCsv';
import { FileError, MAX_FILE_MEGABYTES } from './errors';
import { readAydedeJson } from './formats/aydedeJson';
import { mergeFiles } from './mergeFiles';
import type { AskQuestion } from './questions';
import type {
  FileContents,
  ImportContents,
  ImportFile,
  RefusedFile,
  ReportProgress,
} from './types';

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

async function readText(file: ImportFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new FileError('tooLarge');
  const bytes = await file.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileError('notText');
  }
}

/** Reads exports of any supported app. A file that is refused does not stop the others. */
export async function readFiles(
  files: readonly ImportFile[],
  askQuestion: AskQuestion,
  reportProgress: ReportProgress = async () => {},
): Promise<ImportContents> {
  let timeZoneAnswer: Promise<string> | undefined;
  const askFileQuestion: AskQuestion = (question) =>
    question.topic === 'timeZone'
      ? (timeZoneAnswer ??= askQuestion(question))
      : askQuestion(question);

  const fileContents: FileContents[] = [];
  const refusedFiles: RefusedFile[] = [];
  for (const [index, file] of files.entries()) {
    const reportFileProgress = (fraction: number) =>
      reportProgress((index + fraction) / files.length);
    try {
      const text = await readText(file);
      if (!/\S/.test(text)) throw new FileError('empty');
      fileContents.push(
        /^\s*\{/.test(text)
          ? await readAydedeJson(file.name, text, reportFileProgress)
          : await readCsv(file.name, text, askFileQuestion, reportFileProgress),
      );
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
      refusedFiles.push({ fileName: file.name, reason: error.reason, detail: error.detail });
    }
  }
  return { ...(await mergeFiles(fileContents, reportProgress)), refusedFiles };
}
