import { MAX_UPLOAD_BYTES } from '@aydede/core/photos';
import { HOUR_MS } from '@aydede/core/time';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { HttpError } from '../http/errors';
import { enforceRateLimit } from '../rateLimits/rateLimit';
import { UploadBudget } from './uploadBudget';

const UPLOADS_PER_USER = { name: 'uploads-per-user', maxHits: 1000, windowMs: HOUR_MS };
const LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 16, fieldSize: 8192 };
const MAX_BUFFERED_BYTES = 256 * 1024 * 1024;
const MAX_REQUEST_BYTES = LIMITS.fileSize + LIMITS.fields * LIMITS.fieldSize;

export const fileFieldSchema = z.object({
  file: z
    .unknown()
    .refine(Buffer.isBuffer, 'must be a multipart file')
    .transform((file) => file as Buffer)
    .meta({ type: 'string', format: 'binary' }),
});

const createFileTooLargeError = () =>
  new HttpError(413, 'image_too_large', `file must be at most ${MAX_UPLOAD_BYTES} bytes`);

async function readParts(
  request: FastifyRequest,
  budget: UploadBudget,
): Promise<Record<string, unknown>> {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES)
    throw createFileTooLargeError();
  const entries: [string, unknown][] = [];
  try {
    for await (const part of request.parts()) {
      const value =
        part.type === 'file' ? await budget.bufferStream(request, part.file) : part.value;
      entries.push([part.fieldname, value]);
    }
  } catch (error) {
    if (error instanceof HttpError) throw error;
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw createFileTooLargeError();
    // The parser's own errors carry no status code and would be reported as 500.
    throw new HttpError(
      400,
      'invalid_request',
      'body must be complete multipart/form-data with one file',
    );
  }
  return Object.fromEntries(entries);
}

/** Registers routes whose body is a multipart form; its file reaches the body schema as a Buffer. */
export async function registerUploadRoutes(
  app: App,
  context: ServerContext,
  registerRoutes: (scope: App) => void,
): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(multipart, { limits: LIMITS });
    const budget = new UploadBudget(MAX_BUFFERED_BYTES);
    // Unlike onResponse, onSend also runs after the client has disconnected.
    scope.addHook('onSend', async (request) => budget.releaseRequest(request));
    scope.addHook('preValidation', async (request) => {
      await enforceRateLimit(context, UPLOADS_PER_USER, request.userId);
      request.body = await readParts(request, budget);
    });
    registerRoutes(scope as App);
  });
}
