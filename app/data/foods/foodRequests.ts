import type { FoodCheckReply } from '@aydede/core/foods';
import type { Language } from '@aydede/core/text';
import type { Account } from '../account';

export async function requestFoodCheck(
  { api, sync }: Account,
  request: { babyId: string; food: string; language: Language },
): Promise<FoodCheckReply> {
  // The verdict must take into account an allergy or reaction that was recorded a moment ago.
  await sync.requestBabySync(request.babyId);
  return (await api.post<FoodCheckReply>('/ai/food', request)).data;
}
