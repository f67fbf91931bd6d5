import type { NewMessage } from '@aydede/core/social';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../context';

const ID_LENGTH = 21;

/**
 * Returns the column values that posts and private messages share. With a `requestId`, the id is a
 * keyed hash of the request, so a repeated request conflicts with the row that it already stored.
 */
export function createMessageColumns(
  { keyring, getNowMs }: ServerContext,
  userId: string,
  parentId: string,
  request: NewMessage,
) {
  const id = request.requestId
    ? keyring
        .hashValue('message-id', JSON.stringify([userId, parentId, request]))
        .slice(0, ID_LENGTH)
    : nanoid(ID_LENGTH);
  return {
    id,
    body: keyring.userDataCipher.encryptJson(id, request.body),
    createdAt: new Date(getNowMs()),
  };
}
