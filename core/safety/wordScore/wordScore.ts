import { createLabelScorer, splitWords, type WeightTable } from '../../wordWeights';
import { RED_FLAG_CODES, type RedFlagCode } from '../redFlag';
import { SIX_MONTHS_DAYS } from '../temperature';
import { listUrgencyFeatures } from './features';
import { prepareMessage } from './prepareMessage';
import urgencyWeights from './urgencyWeights.json' with { type: 'json' };

const WINDOW_WORD_COUNT = 40;
/** From six months most fevers are not urgent, unlike those among the examples. */
const OLDER_CHILD_FEVER_PENALTY = 2.5;

const getProbabilities = createLabelScorer(urgencyWeights as WeightTable<RedFlagCode | 'none'>);

export interface WordScore {
  /** The log-odds that the words describe something urgent. */
  score: number;
  /** The likeliest cause. */
  code: RedFlagCode;
}

/** Lists each sentence and overlapping windows, so that an ordinary question cannot mask a sign. */
function listSegments(message: string): string[][] {
  const sentences = message.split(' . ').map(splitWords);
  const words = sentences.flat();
  if (sentences.length === 1 && words.length <= WINDOW_WORD_COUNT) return sentences;
  const stride = WINDOW_WORD_COUNT / 2;
  const windowCount = Math.max(1, Math.ceil(words.length / stride) - 1);
  const windows = Array.from({ length: windowCount }, (_, index) =>
    words.slice(index * stride, index * stride + WINDOW_WORD_COUNT),
  );
  return [...windows, ...sentences];
}

function scoreSegment(words: string[], ageDays: number | null): WordScore {
  const probabilities = getProbabilities(listUrgencyFeatures(words, ageDays));
  const getProbability = (label: RedFlagCode | 'none') => probabilities.get(label) ?? 0;
  const code = RED_FLAG_CODES.reduce((best, candidate) =>
    getProbability(candidate) > getProbability(best) ? candidate : best,
  );
  const logOdds = Math.log(1 / getProbability('none') - 1);
  const isOlderChildFever = code === 'fever' && ageDays !== null && ageDays >= SIX_MONTHS_DAYS;
  return { code, score: isOlderChildFever ? logOdds - OLDER_CHILD_FEVER_PENALTY : logOdds };
}

/** Sums the weights of the words in `text`, and returns the score of its most urgent segment. */
export function getWordScore(text: string, ageDays: number | null): WordScore {
  return listSegments(prepareMessage(text, ageDays))
    .map((words) => scoreSegment(words, ageDays))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
}
