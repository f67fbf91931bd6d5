import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

export const APP_DIRECTORY = fileURLToPath(new URL('../../app', import.meta.url));

/** Lists the project's own Swift and Kotlin files, relative to `APP_DIRECTORY`. */
export function listNativeSourcePaths() {
  return ['targets', 'modules'].flatMap((directory) =>
    readdirSync(join(APP_DIRECTORY, directory), { recursive: true })
      .filter((path) => /\.(swift|kt)$/.test(path))
      .map((path) => join(directory, path)),
  );
}

export const readAppFile = (path) => readFileSync(join(APP_DIRECTORY, path), 'utf8');

export function parseSource(path, source = readAppFile(path)) {
  return parse(path.endsWith('.kt') ? 'kotlin' : 'swift', source).root();
}
