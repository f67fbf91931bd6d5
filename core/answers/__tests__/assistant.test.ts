import { describe, expect, it } from 'vitest';
import { analyzeQuestion, composeAssistantReply } from '..';
import {
  createBabyLog,
  createSleepDay,
  getLogDate,
  getLogInstant,
  repeatDaily,
} from '../../../test/support/babyLog';
import { TOPICS } from '../../knowledge';
import { LANGUAGES } from '../../text';

const RECORDS = {
  careEvent: [
    ...repeatDaily(-8, -1, createSleepDay),
    { type: 'bottle', amountMl: 120, startAt: getLogInstant('09:30') },
    { type: 'diaper', diaper: 'both', startAt: getLogInstant('10:00') },
  ],
  measurement: [{ id: 'first', date: getLogDate(-2), weightKg: 7.25 }],
  appointment: [{ at: getLogInstant('10:30', 3), doctor: 'Dr. Kaya' }],
  dose: [{ at: getLogInstant('08:10'), name: 'Calpol', dose: '2.5 ml' }],
  allergy: [{ substance: 'Egg' }],
};

/** Sends `texts` as one conversation and returns the last reply. */
function sendMessages(texts, log = {}, language = 'en') {
  let previousTurn;
  for (const text of texts) {
    previousTurn = {
      text,
      ...composeAssistantReply(analyzeQuestion(text, createBabyLog(log), language, previousTurn)),
    };
  }
  return previousTurn;
}

describe('record questions', () => {
  it.each([
    ['en', 'How much did she sleep this week?', '(7 of 7 days logged): 13 h of sleep'],
    ['en', 'how did she sleep last night', '11 h of sleep, starting at 20:00'],
    ['en', 'When is the next vaccine?', '5 February 2027 (in 16 days)'],
    ['en', 'When was her last feed?', 'today at 09:30, 120 ml'],
    ['en', 'How many wet nappies today?', '1 diaper (1 wet, 1 dirty)'],
    ['en', 'How much does she weigh?', '7.25 kg'],
    ['en', 'When did I last give calpol?', 'Calpol, today at 08:10.'],
    ['en', 'What is she allergic to?', 'Egg'],
    ['tr', 'Dün kaç saat uyudu?', 'Dün: 13 sa uyku'],
    ['tr', 'siradaki asi ne zaman', '5 Şubat 2027'],
    ['tr', 'En son ne zaman kaka yaptı?', 'bugün saat 10:00'],
    ['tr', 'Bugün kaç ml içti?', '120 ml'],
    ['tr', 'Defne kaç kilo?', '7,25 kg'],
    ['tr', 'Randevumuz ne zaman?', 'Dr. Kaya, 3 gün sonra saat 10:30'],
  ])('answers in %s: %s', (language, text, expected) => {
    expect(sendMessages([text], RECORDS, language).answer).toContain(expected);
  });

  it('gives no figure when nothing is logged', () => {
    expect(sendMessages(['How much did she sleep this week?']).answer).not.toMatch(/\d/);
  });

  it('treats a question about what is recommended as a topic', () => {
    expect(sendMessages(['How many hours should she sleep?'], RECORDS).topicIds[0]).toBe(
      'sleep-needs',
    );
  });
});

describe('food questions', () => {
  it.each([
    ['en', 'Can she eat honey?', 'Not yet.'],
    ['en', 'Can I give her banana?', 'Yes, that suits this age.'],
    ['en', 'Can she have banana with zorblax?', 'With caution.'],
    ['tr', 'Ballı yoğurt verebilir miyim?', 'Henüz değil.'],
    ['tr', 'Bebeğim balkabağı yiyebilir mi?', 'Evet, bu yaş için uygun.'],
    ['en', 'Can she have yogurt? With honey.', 'Not yet.'],
    ['tr', 'bal, yoğurt verebilir miyim', 'Henüz değil.'],
    ['en', 'bal verebilir miyim', 'Not yet.'],
  ])('answers in %s: %s', (language, text, expected) => {
    expect(sendMessages([text], { ageDays: 240 }, language).blocks[0].text).toBe(expected);
  });

  it("leaves the parent's own diet to its topic", () => {
    expect(sendMessages(['Emzirirken kahve içebilir miyim?']).topicIds[0]).toBe(
      'breastfeeding-diet',
    );
  });

  it('lets a recorded allergy override the age', () => {
    expect(sendMessages(['Can she eat egg?'], { ...RECORDS, ageDays: 400 }).blocks[0].text).toBe(
      'Not yet.',
    );
  });
});

describe('conversations', () => {
  it.each(['When should I call the doctor?', 'Doktora gitmeli miyiz?'])(
    'answers "%s" for the previous topic',
    (followUp) => {
      expect(sendMessages(['She has a nappy rash', followUp]).answer).toContain(
        'no better in three days',
      );
    },
  );

  it('switches to a new subject', () => {
    expect(sendMessages(['She has a nappy rash', 'And what about hiccups?']).topicIds[0]).toBe(
      'hiccups',
    );
  });

  it('advises on a new emergency before the previous one', () => {
    const reply = sendMessages(['He is choking', 'It came out but now he is having a seizure']);
    expect(reply.redFlag.code).toBe('seizure');
  });

  it('finds a red flag that spans two messages', () => {
    expect(
      sendMessages(['She bumped her head', 'Now she has vomited'], { ageDays: 500 }).redFlag.code,
    ).toBe('headInjury');
  });

  it.each(['Can it wait until morning?', 'Can I just let her sleep?', 'Thanks'])(
    'stays urgent after "%s"',
    (text) => {
      expect(sendMessages(['She swallowed a battery', text]).urgent).toBe(true);
    },
  );

  it('declines to give a dose', () => {
    expect(sendMessages(['How much Calpol can I give her?']).answer).toContain(
      "I can't give doses",
    );
  });

  it.each(LANGUAGES)('opens the topic of every %s suggestion', (language) => {
    const previousTurn = { text: '', redFlag: null, topicIds: TOPICS.map(({ id }) => id) };
    const log = createBabyLog({ ageDays: 40 });
    const openedIds = TOPICS.map(
      (topic) =>
        composeAssistantReply(analyzeQuestion(topic[language].title, log, language, previousTurn))
          .topicIds[0],
    );
    expect(openedIds).toEqual(previousTurn.topicIds);
  });
});

it.each(['How many ml of Calpol has she had today?', 'bugün kaç ml calpol içti'])(
  'answers "%s" from the doses, not the feeds',
  (text) => {
    const { answer } = sendMessages([text], RECORDS);
    expect(answer).toContain('08:10');
    expect(answer).not.toContain('120');
  },
);

it.each(['Can I give her egg? Runny.', 'can she eat grapes, whole?'])(
  'keeps the preparation in "%s"',
  (text) => {
    expect(sendMessages([text], { ageDays: 280 }).answer).toMatch(/^Not yet/);
  },
);

it.each(['Can she have aspirin?', '7 kilo bebeğe kaç ml calpol'])(
  'answers "%s" with the medicines topic',
  (text) => {
    expect(sendMessages([text]).topicIds[0]).toBe('medicines');
  },
);

it('keeps a logged fever urgent when a suggested topic is chosen', () => {
  const log = createBabyLog({
    ageDays: 30,
    temperature: [{ at: getLogInstant('10:00'), celsius: 38.6 }],
  });
  const [topic] = TOPICS;
  const previousTurn = { text: '', redFlag: null, topicIds: [topic.id] };
  expect(analyzeQuestion(topic.en.title, log, 'en', previousTurn).redFlag).not.toBeNull();
});
