import { DAY_MS } from '@aydede/core/time';
import { generateCareHistory } from '../../../dev/seed/careHistory';
import { getInput, getText, tapButton, tapOption } from '../support/actions';
import { test } from '../support/fixtures';
import { auditScreen, SCREEN_VARIANTS } from '../support/screenAudit';

for (const { language, width, strings } of SCREEN_VARIANTS) {
  const { briefing, common } = strings;

  test(`briefing screens pass the audit (${language}, ${width})`, async ({ openPhone, server }) => {
    const { owner, baby } = await server.createFamily();
    const history = generateCareHistory({
      startMs: Date.now() - 167 * DAY_MS,
      endMs: Date.now(),
      timeZone: baby.timeZone,
    });
    await server.seedRecords(owner, baby, 'careEvent', history.slice(-400));
    const page = await openPhone({ user: owner, language, width, path: 'about:blank' });
    await page.route('**/briefing?*', (route) => route.abort());
    await page.goto('/');
    await tapButton(page, new RegExp(`^${briefing.title},`));
    await getText(page, common.errors.network).waitFor();
    await auditScreen(page, 'briefing-offline');
    await page.unrouteAll();
    await tapButton(page, common.back);
    await tapButton(page, new RegExp(`^(${briefing.title}|${briefing.todayTitle}),`));
    await page.getByTestId('briefing-stage').waitFor();
    await auditScreen(page, 'briefing');
    await page.getByTestId('briefing-feeding').scrollIntoViewIfNeeded();
    await auditScreen(page, 'briefing-log');
    await tapButton(page, briefing.personalise.open);
    await getInput(page, briefing.personalise.label).fill('qwzx');
    await tapButton(page, briefing.personalise.submit);
    await getText(page, briefing.errors.focus_not_understood).waitFor();
    await auditScreen(page, 'briefing-personalise');
    await tapOption(page, /^(Sleep|Uyku)$/);
    await tapButton(page, briefing.personalise.submit);
    await page.getByTestId('briefing-focus').waitFor();
    await auditScreen(page, 'briefing-personalised');
  });
}
