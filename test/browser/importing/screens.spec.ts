import { createFile, loadFixture } from '../../../core/importing/__tests__/support';
import { getInstant, getText, pickDateTime, tapButton, tapOption } from '../support/actions';
import { test } from '../support/fixtures';
import { auditScreen, SCREEN_VARIANTS } from '../support/screenAudit';
import { chooseFiles, openImportFromSettings } from './importActions';

const AMBIGUOUS_FILE = createFile('Baby,Time,Status\nAda,"3/4/26, 09:00",Wet', 'Ada_diaper.csv');

for (const { language, width, strings } of SCREEN_VARIANTS) {
  const { babies, common, importing } = strings;

  test(`import screens pass the audit (${language}, ${width})`, async ({ openPhone, server }) => {
    const page = await openPhone({ user: (await server.createFamily()).owner, language, width });
    async function auditStep(text, name) {
      await getText(page, text).waitFor();
      await auditScreen(page, `import-${name}`);
    }

    await openImportFromSettings(page, strings);
    await auditStep(importing.start.title, 'start');
    await chooseFiles(page, importing.start.chooseFiles, [createFile('milk, eggs', 'list.txt')]);
    await auditStep(importing.refusals.notAnExport, 'refused');

    await chooseFiles(page, importing.start.chooseFiles, [AMBIGUOUS_FILE]);
    await auditStep(importing.questions.dateOrder.title, 'date-order');
    await tapButton(page, /^4 Mar/);
    await auditStep(importing.questions.timeZone.title, 'time-zone');
    await tapButton(page, importing.continue);
    await auditStep(importing.baby.title, 'choose-baby');
    await tapButton(page, importing.baby.addNew);
    await pickDateTime(page, babies.birthDate, getInstant('12:00', -20).slice(0, 10));
    await tapOption(page, babies.sexes.f);
    await auditStep(importing.baby.newTitle, 'new-baby');
    await tapButton(page, importing.continue);

    const recentMonth = getInstant('12:00', -60).slice(0, 7);
    const text = loadFixture('huckleberry.csv').text.replaceAll('2026-03', recentMonth);
    await chooseFiles(page, importing.preview.chooseOther, [createFile(text, 'huckleberry.csv')]);
    await tapButton(page, importing.continue);
    await auditStep(importing.preview.title, 'preview');
    await tapButton(page, new RegExp(`^${importing.skipReasons.unsupportedType.title}`));
    await auditStep('Bath', 'skipped-rows');
    await tapButton(page, common.close);
    await tapButton(page, /11 (records|kaydı)/);
    await auditStep(importing.done.title, 'done');
  });

  test(`import progress passes the audit (${language}, ${width})`, async ({
    openPhone,
    server,
  }) => {
    const page = await openPhone({ user: (await server.createFamily()).owner, language, width });
    await openImportFromSettings(page, strings);
    // A read that never finishes keeps the progress step on screen.
    await page.evaluate('File.prototype.arrayBuffer = () => new Promise(() => {}); null');
    await chooseFiles(page, importing.start.chooseFiles, [AMBIGUOUS_FILE]);
    await page.getByRole('progressbar', { name: importing.progress.reading }).waitFor();
    await auditScreen(page, 'import-progress');
  });
}
