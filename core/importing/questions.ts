export const QUESTION_OPTIONS = {
  dateOrder: ['day-first', 'month-first'],
  volumeUnit: ['ml', 'oz'],
  weightUnit: ['kg', 'g', 'lb', 'oz'],
  lengthUnit: ['cm', 'in'],
  milk: ['formula', 'breast'],
} as const;
export type ChoiceTopic = keyof typeof QUESTION_OPTIONS;

export type Answers = { [Topic in ChoiceTopic]?: (typeof QUESTION_OPTIONS)[Topic][number] } & {
  /** An IANA name. It applies to all files; every other answer applies to one file. */
  timeZone?: string;
};

/** Something that a file leaves ambiguous. */
export interface Question {
  topic: keyof Answers;
  fileName: string;
  /** The first cell that needs the answer. */
  example: string;
}

/** Resolves to a time zone or to one of the topic's `QUESTION_OPTIONS`. */
export type AskQuestion = (question: Question) => Promise<string>;

/** Interrupts a row, which is read again once the question has an answer. */
export class MissingAnswerError extends Error {
  constructor(
    readonly topic: keyof Answers,
    readonly example: string,
  ) {
    super(`${topic} is required to read "${example}"`);
  }
}

export function requireAnswer<Topic extends keyof Answers>(
  answers: Answers,
  topic: Topic,
  example: string,
): NonNullable<Answers[Topic]> {
  const answer = answers[topic];
  if (!answer) throw new MissingAnswerError(topic, example);
  return answer;
}
