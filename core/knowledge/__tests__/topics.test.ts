import { describe, expect, it } from 'vitest';
import { searchTopics, TOPICS } from '..';
import topicWeights from '../topicWeights.json' with { type: 'json' };

const topicIds = TOPICS.map(({ id }) => id);

function findBestTopicId(text, language) {
  return searchTopics(text, language).sort((first, second) => second.score - first.score)[0]?.topic
    .id;
}

describe('TOPICS', () => {
  it('has at least 120 topics', () => {
    expect(TOPICS.length).toBeGreaterThanOrEqual(120);
  });

  it('has unique ids', () => {
    expect(new Set(topicIds).size).toBe(topicIds.length);
  });

  it('has fitted weights for every topic', () => {
    expect(topicWeights.labels).toEqual([...topicIds].sort());
  });

  it('names only existing topics as causes', () => {
    const causeIds = TOPICS.flatMap(({ possibleCauses }) => possibleCauses);
    expect(causeIds.filter((id) => !topicIds.includes(id))).toEqual([]);
  });

  it('states no dose', () => {
    const sentences = TOPICS.flatMap(({ en, tr }) => [en, tr]).flatMap((text) => [
      text.explanation,
      text.doctorAdvice,
      ...text.tips,
    ]);
    expect(
      sentences.filter((text) => /\d ?(mg|mcg|ml|cc|iu|drops|damla|ölçek)\b/i.test(text)),
    ).toEqual([]);
  });
});

describe('searchTopics', () => {
  it.each([
    ['Turkish endings', 'pişiklerinden kurtulamadık', 'diaper-rash'],
    ['missing Turkish letters', 'surekli hickiriyor', 'hiccups'],
    ['capitals', 'DİŞLERİNİ GICIRDATIYOR', 'tooth-grinding'],
    ['swapped letters', 'he is cosntipated', 'constipation'],
    ['English negation', 'no fever, no rash, she just snores', 'snoring'],
    ['Turkish negation', 'ateşi yok ama kulağını çekiyor', 'ear-infection'],
    ['a temperature without the word', '38.3 since lunch', 'fever'],
  ])('copes with %s', (_, text, expectedId) => {
    expect(findBestTopicId(text, 'tr')).toBe(expectedId);
  });
});
