import { DAY_MS } from '@aydede/core/time';
import { generateCareHistory } from '../../../dev/seed/careHistory';
import { TIME_ZONE } from '../../support/testServer';
import { getButton, getInput, getInstant, getText, tapButton, tapTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { auditScreen, SCREEN_VARIANTS } from '../support/screenAudit';
import { openGuideLink, sendMessage, submitBehavior } from './support';

const QUESTIONS = {
  en: {
    sleep: 'She keeps waking at night and is up crying an hour after bedtime.',
    unknown: 'What is the exchange rate?',
    urgent: 'She is breathing fast and her ribs pull in.',
  },
  tr: {
    sleep: 'Gece sık sık uyanıyor, yattıktan bir saat sonra ağlıyor.',
    unknown: 'Dolar kuru ne olur?',
    urgent: 'Çok hızlı nefes alıyor, kaburgaları içe çekiliyor.',
  },
};

async function createOwnerWithLog(server) {
  const { owner, baby } = await server.createFamily();
  const endMs = Date.now();
  const events = generateCareHistory({
    startMs: endMs - 20 * DAY_MS,
    endMs,
    timeZone: TIME_ZONE,
    seed: 1,
  });
  const eruptedAt = getInstant('12:00', -3).slice(0, 10);
  await server.seedRecords(owner, baby, 'careEvent', events);
  await server.seedRecords(owner, baby, 'tooth', [{ id: '71', toothCode: '71', eruptedAt }]);
  return owner;
}

for (const { language, width, strings } of SCREEN_VARIANTS) {
  const { common, guidance, safety } = strings;
  const questions = QUESTIONS[language];

  test(`explainer screens pass the audit (${language}, ${width})`, async ({
    openPhone,
    server,
  }) => {
    const page = await openPhone({ user: await createOwnerWithLog(server), language, width });
    await tapTab(page, common.tabs.Guide);
    await getText(page, guidance.explainer.name).waitFor();
    await auditScreen(page, 'guide');
    await openGuideLink(page, guidance.explainer.name, strings);
    await getText(page, guidance.explainer.empty).waitFor();
    await auditScreen(page, 'explainer-empty');
    await submitBehavior(page, questions.sleep, strings);
    await page.getByTestId('cause').first().waitFor();
    await auditScreen(page, 'explainer-causes');
    await submitBehavior(page, questions.unknown, strings);
    await getText(page, /since when\?|ne zamandan beri\?/).waitFor();
    await auditScreen(page, 'explainer-unknown');
    await submitBehavior(page, questions.urgent, strings);
    await getText(page, guidance.explainer.warningSigns).waitFor();
    await auditScreen(page, 'explainer-urgent');
    await tapButton(page, questions.sleep);
    await getButton(page, new RegExp(`^${guidance.explainer.details}`))
      .first()
      .click();
    await auditScreen(page, 'explanation');
  });

  test(`assistant screens pass the audit (${language}, ${width})`, async ({
    openPhone,
    server,
  }) => {
    const page = await openPhone({ user: await createOwnerWithLog(server), language, width });
    await openGuideLink(page, guidance.assistant.title, strings);
    await getButton(page, guidance.assistant.starters.sleep).waitFor();
    await auditScreen(page, 'assistant-empty');
    await tapButton(page, guidance.assistant.starters.sleep);
    await expect(page.getByTestId('exchange')).toHaveCount(1);
    await auditScreen(page, 'assistant-records');
    await sendMessage(page, questions.sleep, strings);
    await expect(page.getByTestId('exchange')).toHaveCount(2);
    await auditScreen(page, 'assistant-topic');
    await getInput(page, guidance.assistant.label).fill(questions.urgent);
    await getButton(page, safety.call['112']).waitFor();
    await auditScreen(page, 'assistant-urgent');
    await tapButton(page, safety.signs.link);
    await getText(page, safety.signs.intro).waitFor();
    await auditScreen(page, 'urgent-signs');
  });
}
