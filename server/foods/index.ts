import {
  checkFood,
  foodCheckReplySchema,
  foodCheckRequestSchema,
  type FoodCheckReply,
} from '@aydede/core/foods';
import { findRedFlags, MEDICAL_NOTICE } from '@aydede/core/safety';
import type { Language } from '@aydede/core/text';
import { getAge, getLocalDate } from '@aydede/core/time';
import type { ServerArea } from '../area';
import { decryptBabyProfile, requireMember, type BabyAccess } from '../babies/access';
import type { ServerContext } from '../context';
import { saveAiRequest } from '../guidance/history';
import { runWithQuota } from '../quotas/quota';
import { loadFoodProfile } from './foodProfile';

async function answerFoodCheck(
  context: ServerContext,
  access: BabyAccess,
  text: string,
  language: Language,
): Promise<FoodCheckReply> {
  const { birthDate, timeZone } = decryptBabyProfile(access);
  const ageDays = getAge(birthDate, getLocalDate(context.getNowMs(), timeZone)).totalDays;
  const { verdict, reason, foods } = checkFood(
    text,
    await loadFoodProfile(context, access),
    language,
  );
  return {
    verdict,
    reason,
    foods: foods
      .filter(({ category }) => category)
      .map(({ code, name }) => ({ code, name: name[language] })),
    urgent: findRedFlags(text, ageDays).length > 0,
    notice: MEDICAL_NOTICE[language],
  };
}

export const foodsArea: ServerArea = {
  registerRoutes(app, context) {
    app.post(
      '/ai/food',
      { schema: { body: foodCheckRequestSchema, response: { 200: foodCheckReplySchema } } },
      async ({ userId, body: { babyId, food, language } }) => {
        const access = await requireMember(context, userId, babyId);
        return runWithQuota(context, userId, 'assistant', async () => {
          const reply = await answerFoodCheck(context, access, food, language);
          await saveAiRequest(context, access, {
            userId,
            kind: 'food',
            input: food,
            output: reply,
          });
          return reply;
        });
      },
    );
  },
};
