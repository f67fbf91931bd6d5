import { parseQuery, TOPICS } from '@aydede/core/knowledge';
import { LANGUAGES } from '@aydede/core/text';
import type { WeightTable } from '@aydede/core/wordWeights';
import { fitWeightTable } from './fitWeightTable';
import { readExamples } from './readExamples';

function listTopicTexts() {
  return TOPICS.flatMap((topic) =>
    LANGUAGES.flatMap((language) => {
      const { title, explanation, phrasings, keywords } = topic[language];
      const texts = [title, explanation, ...phrasings, ...keywords.split(' ')];
      return texts.map((text) => ({ label: topic.id, language, text }));
    }),
  );
}

export function fitTopicWeights(): WeightTable {
  const examples = [...readExamples('topics'), ...listTopicTexts()].map(
    ({ label, language, text }) => ({ label, features: parseQuery(text, language).features }),
  );
  return fitWeightTable(examples, { minFrequency: 2, keptWeightCount: 60_000 });
}
