import { join } from 'node:path';
import {
  getInput,
  getText,
  getTimelineRows,
  tapButton,
  tapOption,
  tapTab,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { auditScreen, SCREEN_VARIANTS } from '../support/screenAudit';
import { createFamilyWithRecords } from './reportFixtures';

const [{ strings: english }] = SCREEN_VARIANTS;
const TYPICAL_RECORD = { name: 'Defne', ageDays: 168, listLength: 3 };
const FULL_RECORD = {
  name: 'Ayşe Gül Çiğdem '.repeat(4).slice(0, 60),
  ageDays: 800,
  listLength: 60,
  suffix: ' UZUN BİR AÇIKLAMA ve WWWMMM gibi geniş harfler',
};

function waitForRunningSleep(page, { care }) {
  return getTimelineRows(page).filter({ hasText: care.running }).waitFor();
}

async function openReportScreen(page, { common, report }) {
  await tapTab(page, common.tabs.Health);
  await tapButton(page, new RegExp(`^${report.title},`));
}

/** Submits the form and opens the document that the app hands to the printer in a new page. */
async function createReport(page, { report }, questions) {
  await getInput(page, report.form.questions).fill(questions);
  await tapButton(page, report.form.submit);
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const reportPage = await page.context().newPage();
  await reportPage.setContent(html);
  return reportPage;
}

/** With SCREENSHOT_DIR set, it also saves the PDF as `fileName`. */
async function expectTwoPages(reportPage, fileName) {
  const path = process.env.SCREENSHOT_DIR && join(process.env.SCREENSHOT_DIR, fileName);
  const pdf = (await reportPage.pdf({ path, preferCSSPageSize: true })).toString('latin1');
  expect(pdf.match(/\/MediaBox \[0 0 59[45][\d.]* 84[12][\d.]*\]/g)).toHaveLength(2);
  const overflows = await reportPage
    .locator('main')
    .evaluateAll((pages) => pages.map((main) => main.scrollHeight - main.clientHeight));
  expect(overflows).toEqual([0, 0]);
}

for (const { language, width, strings } of SCREEN_VARIANTS) {
  test(`two weeks print as a row a day with feeds marked (${language}, ${width})`, async ({
    openPhone,
    server,
  }) => {
    const user = await createFamilyWithRecords(server, TYPICAL_RECORD);
    const page = await openPhone({ user, language, width });
    await waitForRunningSleep(page, strings);
    await openReportScreen(page, strings);
    await getInput(page, strings.report.form.questions).waitFor();
    await auditScreen(page, 'report');
    const reportPage = await createReport(page, strings, 'Demir damlası gerekli mi?\nWhen water?');
    const firstPage = reportPage.locator('.page').first();
    await expect(firstPage.locator('.day')).toHaveCount(14);
    await expect(firstPage).toContainText(/00:00\s*06:00\s*12:00\s*18:00/);
    expect(await firstPage.locator('.feed').count()).toBeGreaterThan(13 * 5);
    await expectTwoPages(reportPage, `${language}-typical.pdf`);
  });

  test(`a very full record stays on two pages and says so (${language}, ${width})`, async ({
    openPhone,
    server,
  }) => {
    const user = await createFamilyWithRecords(server, FULL_RECORD);
    const page = await openPhone({ user, language, width });
    await waitForRunningSleep(page, strings);
    await openReportScreen(page, strings);
    await tapOption(page, /^90/);
    const reportPage = await createReport(page, strings, `${'W'.repeat(65)}\n`.repeat(12));
    await expectTwoPages(reportPage, `${language}-full.pdf`);
    const { sleep, omitted } = strings.report;
    const body = reportPage.locator('body');
    await expect(body).toContainText(
      sleep.truncated.replace('{{shown}}', 31).replace('{{total}}', 90),
    );
    await expect(body).toContainText(new RegExp(omitted.replace('{{count}}', '\\d+')));
  });
}

test("the parent's text stays text", async ({ openPhone, server }) => {
  const text = '<img src=x> & "$t(title)" {{date}}';
  const user = await createFamilyWithRecords(server, {
    ...TYPICAL_RECORD,
    name: text,
    suffix: text,
  });
  const page = await openPhone({ user });
  await waitForRunningSleep(page, english);
  await openReportScreen(page, english);
  const reportPage = await createReport(page, english, text);
  await expect(reportPage.locator('li, h1')).toHaveText([text, text, text]);
  await expect(reportPage.locator('img')).toHaveCount(0);
});

test('the report includes a record that was still syncing', async ({ openPhone, server }) => {
  const { owner, carer, baby } = await server.createFamily();
  const page = await openPhone({ user: owner });
  await openReportScreen(page, english);
  await page.route('**/sync', async (route) => {
    await page.locator('[aria-busy="true"], #print-frame').first().waitFor({ state: 'attached' });
    await route.continue();
  });
  await server.seedRecords(carer, baby, 'allergy', [{ substance: 'Egg', severity: 'severe' }]);
  const reportPage = await createReport(page, english, '');
  await expect(reportPage.locator('body')).toContainText('Egg');
});

test('a report made offline says that records may be missing', async ({ openPhone, server }) => {
  const page = await openPhone({ user: (await server.createFamily()).owner });
  await openReportScreen(page, english);
  await page.context().setOffline(true);
  const reportPage = await createReport(page, english, '');
  await expect(reportPage.locator('body')).toContainText(english.report.notSynced);
  await expect(reportPage.locator('body')).not.toContainText(/undefined|NaN/);
  await expectTwoPages(reportPage, 'en-empty.pdf');
});

test('questions are kept after leaving the screen', async ({ openPhone, server }) => {
  const page = await openPhone({ user: (await server.createFamily()).owner });
  await openReportScreen(page, english);
  await getInput(page, english.report.form.questions).fill('Is this rash normal?');
  await tapButton(page, 'Back');
  await openReportScreen(page, english);
  await expect(getInput(page, english.report.form.questions)).toHaveValue('Is this rash normal?');
});

test('questions too long to print are refused at the field', async ({ openPhone, server }) => {
  const page = await openPhone({ user: (await server.createFamily()).owner });
  await openReportScreen(page, english);
  await getInput(page, english.report.form.questions).fill('?'.repeat(801));
  await tapButton(page, english.report.form.submit);
  await expect(getText(page, 'Use at most 800 characters.')).toBeVisible();
});
