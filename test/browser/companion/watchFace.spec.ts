import {
  getButton,
  getInstant,
  getText,
  getTimelineRows,
  getTimeMs,
  tapButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { auditScreen, SCREEN_VARIANTS } from '../support/screenAudit';

async function openWatch(phone) {
  const watch = await phone.context().newPage();
  await watch.goto('/watch');
  return watch;
}

async function setPhoneUnreachable(watch, isUnreachable) {
  await watch.getByRole('heading', { name: 'Defne' }).waitFor();
  await watch.getByRole('switch').setChecked(isUnreachable);
}

test('taps made out of reach arrive on both phones once, with their times', async ({
  openPhone,
  server,
}) => {
  const { owner, carer } = await server.createFamily();
  const phone = await openPhone({ user: owner, nowMs: getTimeMs('12:00', -1) });
  const carerPhone = await openPhone({ user: carer, nowMs: getTimeMs('14:00', -1) });
  const watch = await openWatch(phone);
  await setPhoneUnreachable(watch, true);

  await watch.clock.setFixedTime(getTimeMs('13:00', -1));
  await tapButton(watch, 'Start sleep');
  await watch.clock.setFixedTime(getTimeMs('13:20', -1));
  await tapButton(watch, 'Wet diaper');
  await expect(getText(watch, '2 pending')).toBeVisible();
  await expect(getTimelineRows(phone)).toHaveCount(0);

  await watch.clock.setFixedTime(getTimeMs('14:00', -1));
  await setPhoneUnreachable(watch, false);
  await expect(getText(watch, /pending/)).toHaveCount(0);
  for (const page of [phone, carerPhone]) {
    await expect(getTimelineRows(page)).toHaveText([/Wet diaper.*13:20/, /Nap.*13:00/]);
  }
});

test('the queue survives a restart of the watch', async ({ openPhone, server }) => {
  const phone = await openPhone({
    user: (await server.createFamily()).owner,
    nowMs: getTimeMs('12:00', -1),
  });
  const watch = await openWatch(phone);
  await setPhoneUnreachable(watch, true);
  await tapButton(watch, 'Dirty');
  await watch.reload();
  await setPhoneUnreachable(watch, false);
  await expect(getTimelineRows(phone)).toHaveText([/Dirty diaper/]);
});

test("the watch shows and stops a co-carer's sleep", async ({ openPhone, server }) => {
  const { owner, carer } = await server.createFamily();
  const carerPhone = await openPhone({ user: carer, nowMs: getTimeMs('13:00', -1) });
  const watch = await openWatch(await openPhone({ user: owner, nowMs: getTimeMs('14:00', -1) }));
  await getButton(watch, 'Start sleep').waitFor();
  await carerPhone.getByTestId('quick-sleep').click();
  await tapButton(watch, 'Stop sleep');
  await expect(getTimelineRows(carerPhone)).toHaveText([/Nap.*(\d\d min|1 h)/]);
});

for (const { language, width, strings } of SCREEN_VARIANTS) {
  const { labels } = strings.companion;

  test(`the watch face passes the audit (${language}, ${width})`, async ({ openPhone, server }) => {
    const signedOutWatch = await openPhone({ path: '/watch', language, width });
    await getText(signedOutWatch, labels.openPhone).waitFor();
    await auditScreen(signedOutWatch, 'watch-signed-out');

    const { owner, baby } = await server.createFamily();
    await server.seedRecords(owner, baby, 'careEvent', [
      { type: 'sleep_nap', startAt: getInstant('10:00', -1), endAt: getInstant('11:15', -1) },
      { type: 'bottle', startAt: getInstant('11:40', -1), amountMl: 120 },
    ]);
    const nowMs = getTimeMs('13:00', -1);
    const watch = await openWatch(await openPhone({ user: owner, language, width, nowMs }));
    await getButton(watch, labels.startSleep).getByText(labels.agoSuffix).waitFor();
    await auditScreen(watch, 'watch');

    await setPhoneUnreachable(watch, true);
    await tapButton(watch, labels.startFeed);
    await tapButton(watch, labels.wetDiaper);
    await auditScreen(watch, 'watch-pending');
  });
}
