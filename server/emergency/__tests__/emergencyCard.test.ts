import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/support/apiClient';
import { startReleaseServer } from '../../../test/support/releaseServer';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { emergencyArea } from '..';

const server = await setUpTestServer();

const getPage = (url, headers = {}) => server.api.get(url.replace(server.url, ''), headers);

async function createCard(fields = {}, profile = {}) {
  const family = await server.createFamily(profile);
  const path = `/babies/${family.baby.id}/emergency-card`;
  const { body: card } = await family.owner.api.put(path, {
    bloodType: 'A Rh+',
    allergies: '',
    meds: '',
    contactsText: 'Elif 0532 111 22 33',
    enabled: true,
    ...fields,
  });
  return { ...family, path, card };
}

describe('the card', () => {
  it('is disabled and has no URL until it is saved', async () => {
    const { owner, baby } = await server.createFamily();
    expect((await owner.api.get(`/babies/${baby.id}/emergency-card`)).body).toMatchObject({
      enabled: false,
      url: null,
    });
  });

  it('has a URL that ends in a 22-character token', async () => {
    const { card } = await createCard();
    expect(card.url).toMatch(new RegExp(`^${server.url}/card/[\\w-]{22}$`));
  });

  it('is shared with the co-carer', async () => {
    const { carer, path, card } = await createCard();
    expect((await carer.api.get(path)).body).toEqual(card);
  });

  it('keeps its URL and other fields when one field is updated', async () => {
    const { owner, path, card } = await createCard();
    expect((await owner.api.put(path, { meds: 'Inhaler' })).body).toEqual({
      ...card,
      meds: 'Inhaler',
    });
  });

  it('stays revoked when edits race with disabling', async () => {
    const { owner, carer, path, card } = await createCard();
    const edits = Array.from({ length: 8 }, () => carer.api.put(path, { meds: 'Inhaler' }));
    await Promise.all([owner.api.put(path, { enabled: false }), ...edits]);
    expect((await getPage(card.url)).status).toBe(404);
  });

  it.each([
    ['GET', '', undefined],
    ['PUT', '', {}],
    ['POST', '/token', {}],
  ])('refuses %s from a non-member', async (method, suffix, body) => {
    const { path } = await createCard();
    const nonMember = await server.createUser();
    expect((await nonMember.api.sendRequest(method, path + suffix, body)).status).toBe(403);
  });

  it.each([{ meds: 'a'.repeat(1001) }, { contactsText: 'a\0b' }, { enabled: 'yes' }])(
    'rejects invalid body %#',
    async (body) => {
      const { owner, path } = await createCard();
      expect((await owner.api.put(path, body)).status).toBe(400);
    },
  );

  it('is stored without readable text or token', async () => {
    const { baby, card } = await createCard();
    const { rows } = await server.context.pool.query(
      'select token_hash, payload from emergency_cards where baby_id = $1',
      [baby.id],
    );
    expect(`${rows[0].token_hash}${rows[0].payload}`).not.toMatch(
      new RegExp(`Elif|${card.publicToken}`),
    );
  });

  it('is exported without its token', async () => {
    const { carer, card } = await createCard();
    const { publicToken, url, ...expectedCard } = card;
    const batch = await emergencyArea.exportSections[0]
      .readBatches(server.context, carer.id)
      .next();
    expect(batch.value).toEqual([expectedCard]);
  });
});

describe('the public page', () => {
  it('shows an allergy that was recorded after the card was saved', async () => {
    const { carer, baby, card } = await createCard();
    await server.seedRecords(carer, baby, 'allergy', [{ substance: 'Egg', severity: 'severe' }]);
    expect((await getPage(card.url)).body).toContain('Egg · Severe');
  });

  it('lists only active medications', async () => {
    const { owner, baby, card } = await createCard();
    const course = { dose: '', times: [], startDate: baby.birthDate };
    await server.seedRecords(owner, baby, 'medication', [
      { ...course, name: 'Medicine A' },
      { ...course, name: 'Medicine B', endDate: baby.birthDate },
    ]);
    expect((await getPage(card.url)).body.match(/Medicine \w/g)).toEqual(['Medicine A']);
  });

  it('links phone numbers', async () => {
    const { card } = await createCard();
    expect((await getPage(card.url)).body).toContain(
      '<a href="tel:+905321112233">0532 111 22 33</a>',
    );
  });

  it("escapes the parent's text", async () => {
    const markup = '<b>"x"</b>';
    const { card } = await createCard(
      { bloodType: markup, allergies: markup, meds: markup, contactsText: markup },
      { name: markup },
    );
    expect((await getPage(card.url)).body.match(/&lt;b&gt;&quot;x&quot;/g)).toHaveLength(5);
  });

  it('forbids caching, indexing, referrers and scripts', async () => {
    const { card } = await createCard();
    expect(Object.fromEntries((await getPage(card.url)).headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
    });
  });

  it.each([
    ['tr-TR,tr;q=0.9,en;q=0.8', '', 'tr'],
    ['de-DE, tr;q=0.8, en;q=0.5', '', 'tr'],
    ['en-TR,tr;q=0.9', '', 'en'],
    ['de', '', 'en'],
    ['tr', '?lang=en', 'en'],
  ])(
    'answers Accept-Language "%s" and query "%s" in %s',
    async (acceptLanguage, query, expectedLanguage) => {
      const { card } = await createCard();
      const { body } = await getPage(card.url + query, { 'accept-language': acceptLanguage });
      expect(body).toContain(`<html lang="${expectedLanguage}">`);
    },
  );

  it('says that the card of an unknown token is unavailable', async () => {
    expect(await getPage('/card/unknown')).toMatchObject({
      status: 404,
      body: expect.stringContaining('Card unavailable'),
    });
  });

  it.each([
    ['disabling', (api, path) => api.put(path, { enabled: false })],
    ['replacing the token', (api, path) => api.post(`${path}/token`)],
    [
      'disabling and re-enabling',
      (api, path) => api.put(path, { enabled: false }).then(() => api.put(path, { enabled: true })),
    ],
  ])('equals that of an unknown token after %s', async (_action, revokeToken) => {
    const { owner, path, card } = await createCard();
    await revokeToken(owner.api, path);
    const { status, body } = await getPage('/card/unknown');
    expect(await getPage(card.url)).toMatchObject({ status, body });
  });
});

it('keeps the token out of the release log', async () => {
  const { card } = await createCard();
  const releaseServer = await startReleaseServer(server.environment);
  const { status } = await createApiClient(releaseServer.url)
    .get(`/card/${card.publicToken}`)
    .finally(releaseServer.stop);
  expect(status).toBe(200);
  expect(releaseServer.logLines.join('\n')).not.toContain(card.publicToken);
});
