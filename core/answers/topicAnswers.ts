import type { Cause } from '../guidance';
import { findTopics, SOURCE_NAMES, type Topic } from '../knowledge';
import type { FactKind } from '../logFacts';
import type { RedFlag, RedFlagCode } from '../safety';
import type { Inquiry } from './inquiry';
import { listEvidence } from './rankTopics';

const DAILY_LOG_FACTS: FactKind[] = ['sleep', 'naps', 'bedtime', 'wakeWindow', 'feeds'];

/** The only topics that may appear beside each red flag; teething must not explain a seizure. */
const RED_FLAG_TOPIC_IDS: Partial<Record<RedFlagCode, string[]>> = {
  breathing: ['breathing-patterns', 'croup', 'cough'],
  choking: ['choking-prevention'],
  skinColor: ['breathing-patterns', 'breath-holding'],
  seizure: ['seizures'],
  nonBlanchingRash: ['rash'],
  allergicReaction: ['food-allergy', 'hives-and-bites'],
  youngInfantFever: ['fever', 'vaccine-reaction'],
  fever: ['fever', 'vaccine-reaction'],
  seriousIllness: ['fever', 'rash', 'vomiting', 'diarrhea', 'hand-foot-mouth'],
  dehydration: ['urine', 'diarrhea', 'vomiting', 'sleepy-feeder', 'breast-refusal'],
  digestive: ['vomiting', 'stool-color', 'diarrhea', 'tummy-ache', 'constipation', 'milk-allergy'],
  jaundice: ['jaundice'],
  infection: ['umbilical-cord', 'sticky-eye', 'ear-infection'],
  headInjury: ['falls'],
  injury: ['pets', 'cuts-and-grazes'],
  parentCrisis: ['parent-low-mood', 'parent-anger', 'parent-anxiety'],
  parentDistress: ['parent-low-mood', 'parent-exhaustion', 'parent-anger'],
  parentIllness: ['birth-recovery', 'engorgement-mastitis'],
};

export function toCause(
  topic: Topic,
  { context: { language }, facts, topics, modelExplanation }: Inquiry,
): Cause {
  const { title, explanation, tips, doctorAdvice } = topic[language];
  return {
    topicId: topic.id,
    title,
    explanation: (topic === topics[0] ? modelExplanation : undefined) ?? explanation,
    evidence: listEvidence(topic, facts),
    tips,
    doctorAdvice,
    source: SOURCE_NAMES[topic.source][language],
  };
}

/** Shows each fact once, under the first cause that it bears on. */
export function toCauses(topics: readonly Topic[], inquiry: Inquiry): Cause[] {
  return topics
    .map((topic) => toCause(topic, inquiry))
    .map((cause, index, causes) => {
      const earlierEvidence = causes.slice(0, index).flatMap(({ evidence }) => evidence);
      return {
        ...cause,
        evidence: cause.evidence.filter((text) => !earlierEvidence.includes(text)),
      };
    });
}

/** Keeps only the warning signs of each topic, since its explanation would be false comfort. */
export function listUrgentCauses({ code, level }: RedFlag, inquiry: Inquiry): Cause[] {
  const allowedTopics = findTopics(RED_FLAG_TOPIC_IDS[code] ?? []);
  return inquiry.topics
    .filter((topic) => allowedTopics.includes(topic))
    .map((topic) => toCause(topic, inquiry))
    .map((cause) => ({
      ...cause,
      explanation: cause.doctorAdvice,
      tips: level === 'doctorToday' ? cause.tips : [],
    }));
}

/** Whether the daily log would inform `topic` but holds too little to do so. */
export function isLogTooThin(topic: Topic, { facts }: Inquiry): boolean {
  return (
    topic.facts.some((kind) => DAILY_LOG_FACTS.includes(kind)) &&
    listEvidence(topic, facts).length === 0
  );
}
