import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { startFakeModelServer } from '../../../test/fakes/fakeModelServer';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { redactPersonalData } from '../model/redaction';

const model = await startFakeModelServer();
const server = await setUpTestServer({
  environment: { MODEL_URL: model.url, MODEL_NAME: 'test-model' },
});
afterAll(() => model.stop());
afterEach(() => vi.restoreAllMocks());

const SELECTION = { topicIds: ['teething'] };
const WORDING = { explanation: 'Sore gums often make a baby chew and drool for a few days.' };
const BUILT_IN_REPLY = { engine: 'builtIn', topicIds: ['hiccups'] };

async function askQuestion(text, kind = 'assistant') {
  const { owner, baby } = await server.createFamily();
  return (await owner.api.post(`/ai/${kind}`, { babyId: baby.id, text, language: 'en' })).body;
}

describe('with a language model', () => {
  it("uses the model's topic and wording", async () => {
    model.setReplies(SELECTION, WORDING);
    const { causes } = await askQuestion('She is like a little beaver', 'explainer');
    expect(causes[0]).toMatchObject({ topicId: 'teething', ...WORDING });
  });

  it("keeps the topic's own advice on when to call the doctor", async () => {
    model.setReplies(SELECTION, WORDING);
    expect(await askQuestion('She chews everything')).toMatchObject({
      engine: 'model',
      answer: expect.stringContaining('Call the doctor for fever'),
    });
  });

  it('sends no names or emails', async () => {
    model.setReplies(SELECTION, WORDING);
    await askQuestion('defne bites Mert, write to elif@example.com');
    const questions = model.requests.map(
      ({ messages }) => JSON.parse(messages[1].content).question,
    );
    expect(questions).toEqual(Array(2).fill('[name] bites [name], write to [email]'));
  });

  it.each([
    'Her lips are blue',
    'When is the next vaccine?',
    'Can she eat honey?',
    'How much Calpol can I give?',
  ])('does not ask the model about "%s"', async (text) => {
    model.setReplies(SELECTION, WORDING);
    await askQuestion(text);
    expect(model.requests).toEqual([]);
  });

  it.each([
    ['a dose', 'You can give her a teaspoon of paracetamol before she sleeps.'],
    ['an invented figure', 'She has been waking 7 times a night because of her sore gums.'],
    ['a judgment of safety', 'There is no need to see a doctor about this, it will pass.'],
    ['a link', 'You can read all about sore gums at https://example.com today.'],
    ['the wrong language', 'Diş çıkarırken salya ve huysuzluk birkaç gün sürebilir.'],
  ])('falls back when the wording has %s', async (_, explanation) => {
    model.setReplies(SELECTION, { explanation });
    expect(await askQuestion('hiccups')).toMatchObject(BUILT_IN_REPLY);
  });

  it.each([
    ['an unknown topic', { topicIds: ['astrology'] }],
    ['a server error', (response) => response.writeHead(500).end()],
    ['a body that is not JSON', (response) => response.end('<html>')],
  ])('falls back on %s', async (_, reply) => {
    model.setReplies(reply);
    expect(await askQuestion('hiccups')).toMatchObject(BUILT_IN_REPLY);
  });

  it('falls back on a timeout', async () => {
    const timeout = new AbortController();
    vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
    model.setReplies(() => timeout.abort());
    expect(await askQuestion('hiccups')).toMatchObject(BUILT_IN_REPLY);
  });
});

describe('redactPersonalData', () => {
  it.each([
    ['IŞIL’ın ateşi yok', '[name] ateşi yok'],
    ['isilin uykusu', '[name] uykusu'],
    ['my sister Zeynep says so', 'my sister [name] says so'],
    ['call +90 532 123 45 67', 'call [number]'],
  ])('redacts "%s"', (text, expected) => {
    expect(redactPersonalData(text, ['Işıl Kaya'])).toBe(expected);
  });
});
