import { seedDemoFamily, DEMO_LOGINS } from '../../../dev/seed/demoFamily';
import { createEmail } from '../../support/testServer';
import {
  getButton,
  getInput,
  getInstant,
  getText,
  getTimelineRows,
  pickDateTime,
  tapButton,
  tapOption,
  tapTab,
} from '../support/actions';
import { test } from '../support/fixtures';
import { auditScreen, SCREEN_VARIANTS } from '../support/screenAudit';

for (const { language, width, strings } of SCREEN_VARIANTS) {
  const { auth, babies, care, common, sharing } = strings;

  test(`onboarding and sharing screens pass the audit (${language}, ${width})`, async ({
    openPhone,
    server,
  }) => {
    const email = createEmail();
    const page = await openPhone({ language, width });
    await getInput(page, auth.email).waitFor();
    await auditScreen(page, 'sign-in');
    await getInput(page, auth.email).fill(email);
    await tapButton(page, auth.sendCode);
    await getInput(page, auth.code).waitFor();
    await auditScreen(page, 'sign-in-code');
    await getInput(page, auth.code).fill(server.mail.getLatestCode(email));
    await tapButton(page, auth.signIn);
    await tapButton(page, new RegExp(babies.add.haveInvite));
    await auditScreen(page, 'join');
    await tapButton(page, common.back);
    await getInput(page, babies.name).fill('İpek');
    await pickDateTime(page, babies.birthDate, getInstant('12:00', -20).slice(0, 10));
    await tapOption(page, babies.sexes.f);
    await auditScreen(page, 'add-baby');
    await tapButton(page, babies.add.submit);
    await page.getByTestId('quick-sleep').waitFor();
    await auditScreen(page, 'first-record');
    await tapButton(page, babies.guide.start.button);
    await getText(page, care.emptyDay).waitFor();
    await auditScreen(page, 'home-empty');
    await tapTab(page, common.tabs.More);
    await auditScreen(page, 'more');
    await tapButton(page, new RegExp(`^${sharing.title},`));
    await tapButton(page, sharing.invite.create);
    await page.getByTestId('invite-code').waitFor();
    await auditScreen(page, 'sharing');
  });

  test(`daily log screens pass the audit (${language}, ${width})`, async ({
    openPhone,
    server,
  }) => {
    await seedDemoFamily(server.context);
    const page = await openPhone({
      user: await server.createUser(DEMO_LOGINS.owner),
      language,
      width,
    });
    // Recent breast feeds are on the last page of the first sync.
    await tapButton(page, care.openHistory);
    await tapButton(page, common.previousDay);
    await getTimelineRows(page)
      .filter({ hasText: `${care.types.breast},` })
      .first()
      .waitFor();
    await tapButton(page, common.back);
    await auditScreen(page, 'home');
    await page.context().setOffline(true);
    await page.getByTestId('quick-diaper').click();
    await page.getByTestId('quick-feed').click();
    await getButton(page, care.quick.pause).waitFor();
    await auditScreen(page, 'home-running');
    await getTimelineRows(page).filter({ hasText: care.running }).click();
    await getButton(page, common.save).waitFor();
    await auditScreen(page, 'edit-feed');
    await tapButton(page, new RegExp(`^${care.editor.started}`));
    await auditScreen(page, 'time-picker');
    await tapButton(page, common.close);
    await tapButton(page, common.back);
    await tapButton(page, care.openHistory);
    await tapButton(page, common.previousDay);
    await auditScreen(page, 'history');
    await tapButton(page, common.add);
    await getButton(page, common.save).waitFor();
    await auditScreen(page, 'add-bottle');
    await tapButton(page, common.back);
    await tapButton(page, common.back);
    await tapButton(page, /^Defne, /);
    await auditScreen(page, 'baby-switcher');
    await tapButton(page, babies.edit.open);
    await auditScreen(page, 'edit-baby');
  });
}
