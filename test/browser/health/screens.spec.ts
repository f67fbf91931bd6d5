import { DEMO_LOGINS, seedDemoFamily } from '../../../dev/seed/demoFamily';
import {
  getButton,
  getInput,
  getInstant,
  getText,
  getTimeMs,
  tapButton,
  tapTab,
} from '../support/actions';
import { test } from '../support/fixtures';
import { auditScreen, SCREEN_VARIANTS } from '../support/screenAudit';
import { VITAMIN } from './healthActions';

/** Taps the button whose label starts with `label`, and audits what it opens. */
async function openAndAudit(page, label, name) {
  await getButton(page, new RegExp(`^${label}`))
    .first()
    .click();
  await auditScreen(page, `health-${name}`);
}

for (const { language, width, strings } of SCREEN_VARIANTS) {
  const { common, health } = strings;

  async function openDemoHub({ server, openPhone }) {
    const { baby } = await seedDemoFamily(server.context);
    const user = await server.createUser(DEMO_LOGINS.owner);
    const page = await openPhone({ user, language, width, permissions: ['notifications'] });
    await tapTab(page, common.tabs.Health);
    await getText(page, 'Dr. Ayşe Demir').waitFor();
    return { page, user, baby };
  }

  test(`the demo family's checklists pass the audit (${language}, ${width})`, async ({
    server,
    openPhone,
  }) => {
    const { page } = await openDemoHub({ server, openPhone });
    await auditScreen(page, 'health-hub');
    await openAndAudit(page, health.vaccines.title, 'vaccines');
    await openAndAudit(page, health.vaccines.markVisit, 'vaccines-visit');
    await tapButton(page, common.close);
    await tapTab(page, health.vaccines.tabs.optional);
    await auditScreen(page, 'health-vaccines-private');
    await openAndAudit(page, health.vaccines.add, 'vaccines-editor');
    await tapButton(page, common.back);
    await tapButton(page, common.back);
    await openAndAudit(page, health.milestones.title, 'milestones');
    await tapButton(page, common.back);
    await openAndAudit(page, health.teeth.title, 'teeth');
    await page.getByTestId('tooth-81').click();
    await auditScreen(page, 'health-teeth-sheet');
  });

  test(`the demo family's records and card pass the audit (${language}, ${width})`, async ({
    server,
    openPhone,
  }) => {
    const { page, user, baby } = await openDemoHub({ server, openPhone });
    await openAndAudit(page, health.appointments.title, 'appointments');
    await openAndAudit(page, 'Dr. Ayşe Demir', 'appointments-editor');
    await tapButton(page, common.back);
    await tapButton(page, common.back);
    await openAndAudit(page, health.medicines.title, 'medicines');
    await openAndAudit(page, 'D vitamini', 'medicines-editor');
    await tapButton(page, common.back);
    await tapTab(page, health.allergies.tab);
    await auditScreen(page, 'health-allergies');
    await openAndAudit(page, 'Penisilin', 'allergies-editor');
    await tapButton(page, common.back);
    await tapButton(page, common.back);
    await openAndAudit(page, health.emergency.title, 'card');
    await openAndAudit(page, health.emergency.edit, 'card-editor');
    await page.goto((await user.api.get(`/babies/${baby.id}/emergency-card`)).body.url);
    await auditScreen(page, 'health-card-public');
    await page.goto(`${server.url}/card/unknown`);
    await auditScreen(page, 'health-card-unavailable');
  });

  test(`empty health screens pass the audit (${language}, ${width})`, async ({
    server,
    openPhone,
  }) => {
    const page = await openPhone({ user: (await server.createFamily()).owner, language, width });
    await tapTab(page, common.tabs.Health);
    await getText(page, health.appointments.none).waitFor();
    await auditScreen(page, 'health-empty-hub');
    for (const area of ['vaccines', 'appointments', 'medicines', 'temperature', 'emergency']) {
      await openAndAudit(page, health[area].title, `empty-${area}`);
      await tapButton(page, common.back);
    }
  });

  test(`dose and fever states pass the audit (${language}, ${width})`, async ({
    server,
    openPhone,
  }) => {
    const { owner, baby } = await server.createFamily({
      birthDate: getInstant('12:00', -42).slice(0, 10),
    });
    await server.seedRecords(owner, baby, 'medication', [VITAMIN]);
    await server.seedRecords(owner, baby, 'appointment', [
      { doctor: 'Dr. Demir', at: getInstant('10:30'), remindMinutes: 120 },
    ]);
    const page = await openPhone({ user: owner, language, width, nowMs: getTimeMs('09:05') });
    await getText(page, 'Dr. Demir').scrollIntoViewIfNeeded();
    await auditScreen(page, 'health-home-reminders');
    await tapButton(page, health.doses.markGiven);
    await tapButton(page, health.doses.given);
    await page.getByRole('dialog').waitFor();
    await auditScreen(page, 'health-dose-warning');
    await tapButton(page, health.doses.repeat.confirm);
    await getText(page, health.doses.recordedTwice).scrollIntoViewIfNeeded();
    await auditScreen(page, 'health-dose-repeated');
    await openAndAudit(page, VITAMIN.name, 'dose-editor');
    await tapButton(page, common.back);
    await tapTab(page, common.tabs.Health);
    await tapButton(page, new RegExp(`^${health.temperature.title},`));
    await tapButton(page, health.temperature.add);
    await getInput(page, health.temperature.title).fill('38,2');
    await auditScreen(page, 'health-temperature-editor');
    await tapButton(page, common.save);
    await getButton(page, health.temperature.add).waitFor();
    await auditScreen(page, 'health-temperature');
  });
}
