import type { PublicUser } from '@aydede/core/social';
import type { ServerContext } from '../context';
import { decryptProfile } from '../users/queries';
import type { UserRow } from '../users/tables';

export type ProfileRow = Pick<UserRow, 'id' | 'profile'>;

export function toPublicUser(context: ServerContext, row: ProfileRow): PublicUser {
  return { id: row.id, displayName: decryptProfile(context, row).displayName };
}
