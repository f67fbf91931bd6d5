import type { ListingDetails } from '@aydede/core/market';
import type { EncodedImage } from '@/platform/photos/types';
import type { Account } from '../account';
import { postImage } from '../photos/postImage';

export type PhotoChange = EncodedImage | 'removed' | 'unchanged';

interface ListingDraft {
  id: string;
  isNew: boolean;
  details: ListingDetails;
  photoChange: PhotoChange;
}

/** Every step is idempotent, so a save that fails halfway can be repeated. */
export async function saveListing(
  account: Account,
  { id, isNew, details, photoChange }: ListingDraft,
): Promise<void> {
  const { api } = account;
  await (isNew ? api.post('/listings', { ...details, id }) : api.put(`/listings/${id}`, details));
  const path = `/listings/${id}/photo`;
  if (photoChange === 'removed') await api.delete(path);
  else if (photoChange !== 'unchanged')
    await postImage(account, { path, jpegBase64: photoChange.jpegBase64 });
}
