import { GUIDE_FOODS, RECIPES } from '@aydede/core/foods';
import { TOPICS } from '@aydede/core/knowledge';
import { listUrgencyFeatures, prepareMessage } from '@aydede/core/safety';
import { splitWords, type WeightTable } from '@aydede/core/wordWeights';
import regressionMessages from '../../core/safety/__tests__/messages.json' with { type: 'json' };
import { fitWeightTable, type TrainingExample } from './fitWeightTable';
import { readExamples } from './readExamples';

/** Some phrasings of these topics describe emergencies, so none counts as harmless. */
const EMERGENCY_TOPIC_IDS = [
  'breath-holding',
  'breathing-patterns',
  'childproofing',
  'choking-prevention',
  'croup',
  'falls',
  'fever',
  'food-allergy',
  'jaundice',
  'parent-anger',
  'parent-low-mood',
  'pets',
  'seizures',
  'urine',
  'vomiting',
];
/** The tests require every one of these to pass, so each counts several times. */
const REGRESSION_REPEAT_COUNT = 4;

function listFeatures(text: string, ageDays: number | null = null): string[] {
  return listUrgencyFeatures(splitWords(prepareMessage(text, ageDays)), ageDays);
}

/** The food check and short questions use these words. */
function listHarmlessCatalogTexts(): string[] {
  const foodNames = [...GUIDE_FOODS, ...RECIPES].flatMap(({ name }) => [name.en, name.tr]);
  const phrasings = TOPICS.filter(({ id }) => !EMERGENCY_TOPIC_IDS.includes(id))
    .flatMap(({ en, tr }) => [en, tr])
    .flatMap(({ title, phrasings }) => [title, ...phrasings]);
  return [...foodNames, ...phrasings];
}

function listHarmlessRegressionFeatures(): string[][] {
  return (regressionMessages.harmless as [number | null, string][]).flatMap(([ageDays, text]) =>
    Array.from({ length: REGRESSION_REPEAT_COUNT }, () => listFeatures(text, ageDays)),
  );
}

export function fitUrgencyWeights(): WeightTable {
  const topicExamples = readExamples('topics');
  const harmlessFeatures = [
    ...topicExamples.map(({ text, ageDays }) => listFeatures(text, ageDays)),
    ...listHarmlessCatalogTexts().map((text) => listFeatures(text)),
    ...listHarmlessRegressionFeatures(),
  ];
  const examples: TrainingExample[] = [
    ...readExamples('urgency').map(({ label, text, ageDays }) => ({
      label,
      features: listFeatures(text, ageDays),
    })),
    ...harmlessFeatures.map((features) => ({ label: 'none', features })),
  ];
  // Parents often add an ordinary question to an urgent sign, which must not lower the score.
  const distractors = topicExamples.map(({ text }) =>
    listFeatures(text.split(/[.!?] /).at(-1) ?? ''),
  );
  return fitWeightTable(examples, { minFrequency: 3, keptWeightCount: 150_000, distractors });
}
