import { addMonthsToDate } from '@aydede/core/time';
import {
  getButton,
  getInput,
  getInstant,
  getText,
  tapButton,
  tapOption,
  tapTab,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { listReminderTimes, openHealthScreen, saveSheetDate } from './healthActions';

const getDate = (dayOffset) => getInstant('12:00', dayOffset).slice(0, 10);

async function openScreen({ server, openPhone }, title, profile = {}) {
  const { owner } = await server.createFamily(profile);
  const page = await openPhone({ user: owner, permissions: ['notifications'] });
  await openHealthScreen(page, title);
  return page;
}

test('the past doses of a two-year-old are ticked in one step', async ({ server, openPhone }) => {
  const page = await openScreen({ server, openPhone }, 'Vaccines', {
    birthDate: addMonthsToDate(getDate(-3), -24),
  });
  await tapButton(page, /^Tick \d+ past doses$/);
  await expect(getButton(page, '18-month doses, Done')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Vaccines, 24-month dose due now')).toBeVisible();
});

test('a whole vaccine visit is marked done offline', async ({ server, openPhone }) => {
  const page = await openScreen({ server, openPhone }, 'Vaccines', { birthDate: getDate(-65) });
  await page.context().setOffline(true);
  await tapButton(page, 'Mark all as done');
  await saveSheetDate(page, getDate(-1));
  await expect(getButton(page, '2-month doses, Done')).toBeVisible();
});

test('a custom vaccine is listed with the schedule', async ({ server, openPhone }) => {
  const page = await openScreen({ server, openPhone }, 'Vaccines');
  await tapButton(page, 'Add a vaccine');
  await getInput(page, 'Vaccine').fill('RSV antibody');
  await tapButton(page, 'Save');
  await expect(getButton(page, /^RSV antibody, Given/)).toBeVisible();
});

test("an appointment's reminder follows its creation, edit and deletion", async ({
  server,
  openPhone,
}) => {
  const page = await openScreen({ server, openPhone }, 'Appointments');
  const expectReminders = (instants) =>
    expect.poll(() => listReminderTimes(page, 'appointment')).toEqual(instants);
  await tapButton(page, 'Add an appointment');
  await getInput(page, 'Doctor').fill('Dr. Demir');
  await tapButton(page, 'Save');
  await expectReminders([getInstant('08:00', 1)]);
  await tapButton(page, /^Dr. Demir/);
  await tapButton(page, /^Reminder/);
  await tapOption(page, '30 min before');
  await tapButton(page, 'Save');
  await expectReminders([getInstant('09:30', 1)]);
  await tapButton(page, /^Dr. Demir/);
  await tapButton(page, 'Delete');
  await expectReminders([]);
});

test('past appointments are listed ten at a time', async ({ server, openPhone }) => {
  const { owner, baby } = await server.createFamily();
  const appointment = { doctor: 'Dr. Demir', at: getInstant('10:00', -3), remindMinutes: 0 };
  await server.seedRecords(owner, baby, 'appointment', Array(12).fill(appointment));
  const page = await openPhone({ user: owner });
  await openHealthScreen(page, 'Appointments');
  await expect(getButton(page, /^Dr. Demir/)).toHaveCount(10);
  await tapButton(page, 'Show earlier appointments');
  await expect(getButton(page, /^Dr. Demir/)).toHaveCount(12);
});

test('an allergy is saved only with a severity', async ({ server, openPhone }) => {
  const page = await openScreen({ server, openPhone }, 'Allergies and medicines');
  await tapTab(page, 'Allergies');
  await tapButton(page, 'Add an allergy');
  await getInput(page, 'Allergic to').fill('Egg');
  await tapButton(page, 'Save');
  await expect(getText(page, 'Please fill this in.')).toBeVisible();
  await tapButton(page, /^Severity/);
  await tapOption(page, 'Severe');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Egg, Severe')).toBeVisible();
});

test('a tooth that is tapped and dated is counted in the hub', async ({ server, openPhone }) => {
  const page = await openScreen({ server, openPhone }, 'Teeth');
  await tapButton(page, /^Lower left central incisor/);
  await saveSheetDate(page, getDate(-2));
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Teeth, 1 of 20')).toBeVisible();
});

test('a tooth cannot be dated in the future', async ({ server, openPhone }) => {
  const page = await openScreen({ server, openPhone }, 'Teeth');
  await tapButton(page, /^Upper right canine/);
  await page.getByRole('dialog').locator('input').fill(getDate(2));
  await expect(getText(page, "This can't be in the future.")).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a ticked milestone raises the progress', async ({ server, openPhone }) => {
  const page = await openScreen({ server, openPhone }, 'Milestones');
  await page.getByRole('checkbox', { name: 'Rolls over' }).click();
  await expect(page.getByTestId('milestone-progress')).toHaveText('1/12');
});

test("a preterm baby's checklist follows corrected age", async ({ server, openPhone }) => {
  const page = await openScreen({ server, openPhone }, 'Milestones', { dueDate: getDate(-112) });
  await expect(page.getByRole('heading', { name: 'By 4 months' })).toBeVisible();
});
