import { errorReplySchema, type ErrorReply } from '@aydede/core/fields';
import { isAxiosError } from 'axios';

/** Returns the server's `{ code, message }` body, or null if `error` is not such a reply. */
export function getErrorReply(error: unknown): ErrorReply | null {
  return isAxiosError(error)
    ? (errorReplySchema.safeParse(error.response?.data).data ?? null)
    : null;
}

/** Returns the server's error code, `network` if no reply arrived, or otherwise `unknown`. */
export function getErrorCode(error: unknown): string {
  if (isAxiosError(error) && !error.response) return 'network';
  return getErrorReply(error)?.code ?? 'unknown';
}
