import { createFoodProfile, type FoodProfile } from '@aydede/core/foods';
import { getLocalDate } from '@aydede/core/time';
import { decryptBabyProfile, type BabyAccess } from '../babies/access';
import type { ServerContext } from '../context';
import { listRecords } from '../sync/queries';

export async function loadFoodProfile(
  context: ServerContext,
  access: BabyAccess,
): Promise<FoodProfile> {
  const baby = decryptBabyProfile(access);
  const [allergies, trials] = await Promise.all([
    listRecords(context, access, 'allergy'),
    listRecords(context, access, 'foodTrial'),
  ]);
  return createFoodProfile(baby, getLocalDate(context.getNowMs(), baby.timeZone), {
    allergies,
    trials,
  });
}
