import { checkFood, createFoodProfile, findFoodsInText, type Verdict } from '../foods';
import { detectLanguage } from '../knowledge';
import type { Localized } from '../text';
import type { Inquiry } from './inquiry';

const CHILD = '(?:(?:my|a|the) (?:baby|son|daughter|toddler|\\d+ \\w+ old)|\\w+)';

/** Each pattern captures the dish in one sentence of a normalized message. */
const FOOD_QUESTION_PATTERNS = [
  new RegExp(`\\bcan (?!i |we )${CHILD} (?:eat|have|drink|try) (.+?)(?: yet| now| already)?$`),
  /\b(?:can (?:i|we)|(?:ok|okay|safe) to) (?:give|feed|offer|introduce) (?:him |her |(?:my|the) (?:baby|son|daughter) )?(.+?)(?: yet| now| to .+)?$/,
  /^(?:is|are) (?!it )(.+) (?:ok|okay|safe|suitable)\b/,
  /^(?:(?:\d+ aylik|bebe\w+|kizim\w*|oglum\w*|cocu\w+|ona|artik) )*(.+?) (?:ne zaman )?(?:(?:yiye|ice)bilir(?! miyim)|verebilir|verilir|verilebilir|yedirebilir|icirebilir|versem|yedirsem)/,
];

/** Questions that name a food but do not ask whether it suits the child. */
const OTHER_TOPIC_IDS = [
  'breastfeeding-diet',
  'medicines',
  'vitamins',
  'pumping-storage',
  'formula-preparation',
];

const VERDICT_TEXTS: Record<Verdict, Localized> = {
  suitable: { en: 'Yes, that suits this age.', tr: 'Evet, bu yaş için uygun.' },
  caution: { en: 'With caution.', tr: 'Dikkatli olmak gerekir.' },
  not_yet: { en: 'Not yet.', tr: 'Henüz değil.' },
};

function findDish(message: string): string | undefined {
  return message
    .split(/ [.,](?: |$)/)
    .flatMap((sentence) => FOOD_QUESTION_PATTERNS.map((pattern) => pattern.exec(sentence)?.[1]))
    .find(Boolean);
}

/** Answers "can she eat…?" with the food check; null for any other question. */
export function answerFoodQuestion({ text, message, context, topics }: Inquiry): string[] | null {
  const { baby, today, records, language } = context;
  const dish = findDish(message);
  if (!dish || OTHER_TOPIC_IDS.includes(topics[0]?.id ?? '')) return null;
  const listFoods = (source: string) => findFoodsInText(source, detectLanguage(message, language));
  if (!listFoods(dish).some(({ category }) => category)) return null;
  // A food or a risk outside the captured dish counts too, as in "Can she have yogurt? With honey."
  const otherFoodNames = listFoods(text).flatMap(({ category, rules, name }) =>
    category || rules.length > 0 ? name[language] : [],
  );
  const checkedText = [dish, ...otherFoodNames].join(', ');
  const profile = createFoodProfile(baby, today, {
    allergies: records.allergy,
    trials: records.foodTrial,
  });
  const { verdict, reason } = checkFood(checkedText, profile, language);
  return [VERDICT_TEXTS[verdict][language], ...reason.split('\n')];
}
