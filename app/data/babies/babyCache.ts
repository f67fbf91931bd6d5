import { babyListSchema, type Baby } from '@aydede/core/babies';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useBabiesStore } from '@/stores/babies';
import { ACCOUNT_SCOPE } from '../database/documentStore';
import type { LocalStore } from '../database/localStore';
import { queryClient, RECORDS_QUERY_KEY } from '../queryClient';

const BABIES_KEY = 'babies';
const SELECTED_BABY_KEY = 'selectedBabyId';

const getCachedBabies = () => useBabiesStore.getState().babies;

export async function loadCachedBabies({ documents }: LocalStore): Promise<void> {
  const [babies, selectedBabyId] = await Promise.all([
    documents.getDocument<Baby[]>(ACCOUNT_SCOPE, BABIES_KEY),
    documents.getDocument<string>(ACCOUNT_SCOPE, SELECTED_BABY_KEY),
  ]);
  useBabiesStore.setState({ babies, selectedBabyId });
}

/** Replaces the cached list and deletes the local data of every baby that left it. */
async function replaceBabies(store: LocalStore, nextBabies: Baby[]): Promise<void> {
  const previousBabies = getCachedBabies();
  const babies = replaceEqualDeep(previousBabies, nextBabies);
  if (babies === previousBabies) return;
  useBabiesStore.setState({ babies });
  for (const { id } of previousBabies ?? []) {
    if (babies.some((baby) => baby.id === id)) continue;
    await store.deleteBabyData(id);
    queryClient.removeQueries({ queryKey: [RECORDS_QUERY_KEY, id] });
  }
  await store.documents.setDocument(ACCOUNT_SCOPE, BABIES_KEY, babies);
}

export async function refreshBabies(account: LocalStore & { api: AxiosInstance }): Promise<void> {
  const babiesBeforeRequest = getCachedBabies();
  const { data } = await account.api.get('/babies');
  // A reply that predates a baby added meanwhile would delete that baby's unsent records.
  if (getCachedBabies() !== babiesBeforeRequest) return refreshBabies(account);
  await replaceBabies(account, babyListSchema.parse(data).babies);
}

export function cacheBaby(store: LocalStore, baby: Baby): Promise<void> {
  const babies = getCachedBabies() ?? [];
  const isCached = babies.some(({ id }) => id === baby.id);
  return replaceBabies(
    store,
    isCached ? babies.map((cached) => (cached.id === baby.id ? baby : cached)) : [...babies, baby],
  );
}

export function removeLocalBaby(store: LocalStore, babyId: string): Promise<void> {
  return replaceBabies(
    store,
    (getCachedBabies() ?? []).filter(({ id }) => id !== babyId),
  );
}

export async function selectBaby({ documents }: LocalStore, babyId: string): Promise<void> {
  useBabiesStore.setState({ selectedBabyId: babyId });
  await documents.setDocument(ACCOUNT_SCOPE, SELECTED_BABY_KEY, babyId);
}
