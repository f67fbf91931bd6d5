import { generateCareHistory } from '../../../dev/seed/careHistory';
import { generateMeasurement } from '../../../dev/seed/growth';
import { TIME_ZONE } from '../../support/testServer';
import {
  getButton,
  getInput,
  getText,
  getTimeMs,
  tapButton,
  tapOption,
  tapTab,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { auditScreen, SCREEN_VARIANTS } from '../support/screenAudit';
import { getDate, openHome } from './trendsActions';

function createHistory() {
  const profile = { birthDate: getDate(-168), sex: 'f', birthWeightKg: 3.25, birthLengthCm: 49.5 };
  const events = generateCareHistory({
    startMs: getTimeMs('14:00', -168),
    endMs: getTimeMs('14:00'),
    timeZone: TIME_ZONE,
  }).slice(-700);
  const lastWakeAt = events.findLast(({ type }) => type === 'sleep_nap').endAt;
  return {
    profile,
    events,
    measurements: [30, 60, 120, 165].map((ageDays) => generateMeasurement(profile, ageDays)),
    nowMs: Date.parse(lastWakeAt) + 70 * 60_000,
  };
}

for (const { language, width, strings } of SCREEN_VARIANTS) {
  const { common, sounds, trends } = strings;

  test(`trends screens pass the audit (${language}, ${width})`, async ({ server, openPhone }) => {
    const page = await openHome({ server, openPhone }, { ...createHistory(), language, width });
    await expect(page.getByTestId('hero-time')).toContainText(trends.nextSleep.nap.history);
    await auditScreen(page, 'next-nap');
    await tapTab(page, common.tabs.Trends);
    await auditScreen(page, 'sleep');
    await tapTab(page, trends.tabs.feeds);
    await page.getByTestId('daily-chart').first().click();
    await auditScreen(page, 'feeds');
    await tapOption(page, /^30 /);
    await getText(page, /12–16/).scrollIntoViewIfNeeded();
    await auditScreen(page, 'feeds-month');
    await tapTab(page, trends.tabs.timeline);
    await auditScreen(page, 'timeline');
    await tapTab(page, trends.tabs.growth);
    await auditScreen(page, 'growth');
    await page.getByTestId('measurement-row').first().click();
    await getInput(page, trends.growth.indicators.weight).fill('17');
    await auditScreen(page, 'measurement');
    await tapButton(page, common.save);
    await getButton(page, trends.editor.implausible.confirm).waitFor();
    await auditScreen(page, 'measurement-implausible');
  });

  test(`empty trends and sounds pass the audit (${language}, ${width})`, async ({
    server,
    openPhone,
  }) => {
    const profile = { birthDate: getDate(-400), dueDate: getDate(-344), birthWeightKg: 1.8 };
    const page = await openHome({ server, openPhone }, { profile, language, width });
    await page.getByTestId('hero-time').waitFor();
    await auditScreen(page, 'empty-hero');
    await tapTab(page, common.tabs.Trends);
    for (const tabName of ['sleep', 'feeds', 'timeline', 'growth']) {
      await tapTab(page, trends.tabs[tabName]);
      await auditScreen(page, `empty-${tabName}`);
    }
    await tapButton(page, trends.growth.add);
    await tapButton(page, common.save);
    await auditScreen(page, 'empty-measurement');
    await tapButton(page, common.back);
    await tapTab(page, common.tabs.More);
    await tapButton(page, new RegExp(`^${sounds.title},`));
    await tapButton(page, new RegExp(`^${sounds.names.rain},`));
    await page.waitForFunction(() => navigator.mediaSession.playbackState === 'playing');
    await auditScreen(page, 'sounds');
  });
}
