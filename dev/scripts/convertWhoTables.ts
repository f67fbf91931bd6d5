import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const SOURCE_FILE_NAMES = {
  weight: 'weianthro.txt',
  length: 'lenanthro.txt',
  head: 'hcanthro.txt',
};
const SEX_CODES = { m: 1, f: 2 };

const [inputDirectory] = process.argv.slice(2);
if (!inputDirectory) {
  throw new Error('Pass the data-raw/growthstandards directory of WorldHealthOrganization/anthro');
}

for (const [indicator, fileName] of Object.entries(SOURCE_FILE_NAMES)) {
  const text = await readFile(join(inputDirectory, fileName), 'utf8');
  // The columns are sex, age, L, M and S; the rows of each sex ascend by day from 0.
  const rows = text
    .trim()
    .split('\r\n')
    .slice(1)
    .map((line) => line.split('\t').map(Number));
  const selectRows = (sexCode: number) =>
    rows.filter(([code]) => code === sexCode).map((row) => row.slice(2, 5));
  await writeFile(
    new URL(`../../core/growth/who/${indicator}.json`, import.meta.url),
    `${JSON.stringify({ m: selectRows(SEX_CODES.m), f: selectRows(SEX_CODES.f) })}\n`,
  );
}
