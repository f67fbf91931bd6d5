import { readdirSync, readFileSync } from 'node:fs';
import { languageSchema } from '@aydede/core/fields';
import { TOPICS } from '@aydede/core/knowledge';
import { RED_FLAG_CODES } from '@aydede/core/safety';
import type { Language } from '@aydede/core/text';
import { z } from 'zod';

const DAYS_PER_MONTH = 30.44;
const LABEL_SCHEMAS = {
  topics: z.enum(TOPICS.map(({ id }) => id)),
  urgency: z.enum([...RED_FLAG_CODES, 'none']),
};

export interface Example {
  language: Language;
  ageDays: number;
  label: string;
  text: string;
}

/** Reads the files in `examples/<kind>`, whose lines are `language|ageMonths|label|text`. */
export function readExamples(kind: keyof typeof LABEL_SCHEMAS): Example[] {
  const directory = new URL(`examples/${kind}/`, import.meta.url);
  const lineSchema = z.tuple([languageSchema, z.coerce.number(), LABEL_SCHEMAS[kind], z.string()]);
  return readdirSync(directory).flatMap((fileName) => {
    const lines = readFileSync(new URL(fileName, directory), 'utf8').trimEnd().split('\n');
    return lines.map((line, index) => {
      const { data, error } = lineSchema.safeParse(line.split('|'));
      if (error) throw new Error(`${fileName}, line ${index + 1}: ${z.prettifyError(error)}`);
      const [language, ageMonths, label, text] = data;
      return { language, ageDays: Math.round(ageMonths * DAYS_PER_MONTH), label, text };
    });
  });
}
