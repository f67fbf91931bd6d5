import OpenAI from 'openai';
import { z } from 'zod';

const MAX_OUTPUT_TOKENS = 400;

export interface ModelSettings {
  url: string;
  name: string;
}

interface JsonRequest<Output> {
  instructions: string;
  prompt: string;
  schema: z.ZodType<Output>;
  signal: AbortSignal;
}

/** Requests a chat completion constrained to `schema`; rejects if the reply does not match it. */
export async function requestJson<Output>(
  { url, name }: ModelSettings,
  { instructions, prompt, schema, signal }: JsonRequest<Output>,
): Promise<Output> {
  // The client requires a key. Setting these also stops it from sending OPENAI_* variables.
  const client = new OpenAI({
    baseURL: url,
    apiKey: 'unused',
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });
  const completion = await client.chat.completions.create(
    {
      model: name,
      temperature: 0,
      max_tokens: MAX_OUTPUT_TOKENS,
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: prompt },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'reply', strict: true, schema: z.toJSONSchema(schema) },
      },
    },
    { signal },
  );
  return schema.parse(JSON.parse(completion.choices[0]?.message.content ?? ''));
}
