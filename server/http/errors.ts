import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** An expected failure, sent as `{ code, message, ...details }`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { message, statusCode = 500 } = error;
  if (error instanceof HttpError) {
    if (error.details.retryAfterSeconds)
      reply.header('retry-after', error.details.retryAfterSeconds);
    return reply.status(statusCode).send({ code: error.code, message, ...error.details });
  }
  if (statusCode >= 400 && statusCode < 500) {
    const code = statusCode === 413 ? 'payload_too_large' : 'invalid_request';
    return reply.status(statusCode).send({ code, message });
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return reply.status(500).send({ code: 'internal_error', message: 'Internal server error' });
}

/** Omits `message`: database and SMTP errors quote query parameters and email addresses in it. */
export function serializeError(error: Error & { code?: string }) {
  const cause = error.cause as { code?: string } | undefined;
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  return { type: error.name, message: error.code ?? cause?.code ?? '', stack: frames.join('\n') };
}
