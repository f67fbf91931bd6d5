import { describe, expect, it } from 'vitest';
import { analyzeQuestion, composeExplainerReply } from '..';
import {
  createBabyLog,
  createSleepDay,
  repeatDaily,
  getLogDate,
  getLogInstant,
} from '../../../test/support/babyLog';

const explainBehavior = (text, log = {}) =>
  composeExplainerReply(analyzeQuestion(text, createBabyLog(log), 'en'));
const listTopicIds = (reply) => reply.causes.map(({ topicId }) => topicId);

describe('composeExplainerReply', () => {
  it.each([
    [240, 'solids-refusal'],
    [900, 'picky-eating'],
  ])('explains refused food at %i days as %s', (ageDays, expectedId) => {
    expect(listTopicIds(explainBehavior('She refuses to eat', { ageDays }))[0]).toBe(expectedId);
  });

  it('adds a cause that only the log points to, with its evidence', () => {
    const milestone = [{ id: 'rolls-over', code: 'rolls-over', achievedAt: getLogDate(-6) }];
    expect(explainBehavior('Up five times a night', { milestone }).causes[1]).toMatchObject({
      topicId: 'new-skill',
      evidence: [expect.stringContaining('New skill (6 days ago)')],
    });
  });

  it('does not suggest a vaccine that the log does not show', () => {
    expect(listTopicIds(explainBehavior('So whiny all day', { ageDays: 20 }))).not.toContain(
      'vaccine-reaction',
    );
  });

  it.each([
    ['15:00', 'overtiredness'],
    ['18:00', 'night-waking'],
  ])('ranks first, with naps that end at %s, %s', (napEndTime, expectedId) => {
    const careEvent = repeatDaily(-5, -1, (dayOffset) => createSleepDay(dayOffset, napEndTime));
    const reply = explainBehavior(
      'She keeps waking at night and is up crying an hour after bedtime',
      { careEvent },
    );
    expect(listTopicIds(reply)[0]).toBe(expectedId);
  });

  it('calls a thin log thin', () => {
    expect(explainBehavior('Up five times a night').message).toContain('too thin');
  });

  it('asks a question when it does not know', () => {
    expect(explainBehavior('What is the capital of France?')).toMatchObject({
      causes: [],
      message: expect.stringContaining('since when?'),
    });
  });

  it('offers no harmless cause beside an emergency', () => {
    expect(
      listTopicIds(explainBehavior('She is teething and drooling and just had a seizure')),
    ).not.toContain('teething');
  });

  it("counts a newborn's logged fever as urgent", () => {
    const temperature = [{ at: getLogInstant('11:00'), celsius: 38.3 }];
    expect(explainBehavior('She is fussy', { ageDays: 40, temperature }).urgent).toBe(true);
  });
});
