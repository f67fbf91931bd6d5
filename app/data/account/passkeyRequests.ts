import type { Session } from '@aydede/core/auth';
import type { CreationOptions, RequestOptions } from '@aydede/core/passkeys';
import Constants from 'expo-constants';
import { getServices } from '@/platform/services';
import type { Account } from '../account';
import { createPublicClient } from '../api/httpClient';
import { startSession } from '../auth/session';
import { invalidateAccountQueries } from './queries';

/** Does nothing if the user dismisses the system prompt. */
export async function addPasskey({ api }: Account): Promise<void> {
  const { data: options } = await api.post<CreationOptions>('/me/passkeys/options', {});
  const credential = await getServices().passkeys.createCredential(options);
  if (!credential) return;
  await api.post('/me/passkeys', { name: Constants.deviceName, credential });
  await invalidateAccountQueries();
}

export async function removePasskey({ api }: Account, passkeyId: string): Promise<void> {
  await api.delete(`/me/passkeys/${passkeyId}`);
  await invalidateAccountQueries();
}

/** Does nothing if the user dismisses the system prompt. */
export async function signInWithPasskey(): Promise<void> {
  const { apiUrl, passkeys } = getServices();
  const client = createPublicClient(apiUrl);
  const { data: options } = await client.post<RequestOptions>('/auth/passkey/options', {});
  const credential = await passkeys.getCredential(options);
  if (!credential) return;
  await startSession((await client.post<Session>('/auth/passkey', { credential })).data);
}
