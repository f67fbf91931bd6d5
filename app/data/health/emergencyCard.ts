import type { EmergencyCard, EmergencyCardUpdate } from '@aydede/core/emergency';
import type { AxiosRequestConfig } from 'axios';
import type { Account } from '../account';
import { queryClient } from '../queryClient';
import { createTaskQueue } from '../taskQueue';

export const EMERGENCY_CARD_KEY = 'emergencyCard';

/** Keeps a slow read from overwriting the reply to a later update. */
const enqueueRequest = createTaskQueue();

const getCardPath = (babyId: string) => `/babies/${babyId}/emergency-card`;

/** Sends `request` and stores the card in its reply, so that the card opens offline. */
function requestCard(
  { api, documents }: Account,
  request: AxiosRequestConfig,
): Promise<EmergencyCard> {
  return enqueueRequest(async () => {
    const { data: card } = await api.request<EmergencyCard>(request);
    await documents.setDocument(card.babyId, EMERGENCY_CARD_KEY, card);
    queryClient.setQueryData([EMERGENCY_CARD_KEY, card.babyId], card);
    return card;
  });
}

export function readCachedCard({ documents }: Account, babyId: string) {
  return documents.getDocument<EmergencyCard>(babyId, EMERGENCY_CARD_KEY);
}

export function refreshCard(account: Account, babyId: string) {
  return requestCard(account, { method: 'get', url: getCardPath(babyId) });
}

export function updateCard(account: Account, babyId: string, update: EmergencyCardUpdate) {
  return requestCard(account, { method: 'put', url: getCardPath(babyId), data: update });
}

export function replaceCardToken(account: Account, babyId: string) {
  return requestCard(account, { method: 'post', url: `${getCardPath(babyId)}/token`, data: {} });
}
