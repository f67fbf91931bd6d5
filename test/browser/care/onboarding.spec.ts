import { createEmail } from '../../support/testServer';
import {
  getButton,
  getInput,
  getInstant,
  getText,
  getTimelineRows,
  pickDateTime,
  signInByEmail,
  tapButton,
  tapOption,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

async function fillBabyForm(page, name, dayOffset = -20) {
  await getInput(page, 'Name').fill(name);
  await pickDateTime(page, 'Birth date', getInstant('12:00', dayOffset).slice(0, 10));
  await tapOption(page, 'Girl');
}

test('a new account adds a baby, skips the guide and sees Home', async ({ openPhone, server }) => {
  const page = await openPhone();
  await signInByEmail(page, server, createEmail());
  await fillBabyForm(page, 'Ada');
  await tapButton(page, 'Add baby');
  await tapButton(page, 'Skip');
  for (const name of [/^Ada, /, /^Start (nap|night sleep)/, /^Breast milk/, /^Diaper/]) {
    await expect(getButton(page, name)).toBeInViewport();
  }
});

test('the record made in the guide appears on Home', async ({ openPhone, server }) => {
  const page = await openPhone({ user: await server.createUser() });
  await fillBabyForm(page, 'Ada');
  await tapButton(page, 'Add baby');
  await tapButton(page, /^Diaper/);
  await tapButton(page, 'Go to Home');
  await expect(getTimelineRows(page)).toContainText(['Wet diaper']);
});

test('a future birth date is refused at its field', async ({ openPhone, server }) => {
  const page = await openPhone({ user: await server.createUser() });
  await fillBabyForm(page, 'Ada', 3);
  await tapButton(page, 'Add baby');
  await expect(getText(page, "This can't be in the future.")).toBeVisible();
});

test('a second baby is added from the switcher', async ({ openPhone, server }) => {
  const page = await openPhone({ user: (await server.createFamily()).owner });
  await tapButton(page, /^Defne, /);
  await tapButton(page, 'Add a baby');
  await fillBabyForm(page, 'Ada');
  await tapButton(page, 'Add baby');
  await tapButton(page, 'Skip');
  await expect(getButton(page, /^Ada, /)).toBeVisible();
});

test('a birth weight typed in grams is saved in kilograms', async ({ openPhone, server }) => {
  const { owner } = await server.createFamily();
  const page = await openPhone({ user: owner });
  await tapButton(page, /^Defne, /);
  await tapButton(page, 'Edit profile');
  await getInput(page, 'Birth weight').fill('3562');
  await tapButton(page, 'Use 3.562 kg');
  await tapButton(page, 'Save');
  await expect
    .poll(async () => (await owner.api.get('/babies')).body.babies[0].birthWeightKg)
    .toBe(3.562);
});

test('deleting the only baby returns to Add Baby', async ({ openPhone, server }) => {
  const page = await openPhone({ user: (await server.createFamily()).owner });
  await tapButton(page, /^Defne, /);
  await tapButton(page, 'Edit profile');
  await tapButton(page, 'Delete this profile');
  await tapButton(page, 'Delete everything');
  await expect(getText(page, 'Tell us about your baby')).toBeVisible();
});
