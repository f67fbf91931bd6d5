import jsQR from 'jsqr';
import sharp from 'sharp';
import { getInput, getText, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openHealthScreen } from './healthActions';

async function scanQrCode(page) {
  await page.getByRole('img', { name: /emergency card/i }).waitFor();
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

test('the QR code opens the card until the card is disabled', async ({
  server,
  openPhone,
  page: readerPage,
}) => {
  const page = await openPhone({ user: (await server.createFamily()).owner });
  await openHealthScreen(page, 'Emergency card');
  await tapButton(page, 'Edit the card');
  await getInput(page, 'Who to call').fill('Elif 0532 111 22 33');
  await tapButton(page, 'Save');
  await page.getByRole('switch').click();
  const url = await scanQrCode(page);
  await readerPage.goto(url);
  await expect(readerPage.getByRole('link', { name: '0532 111 22 33' })).toBeVisible();

  await page.getByRole('switch').click();
  await tapButton(page, 'Switch off');
  await expect(page.getByRole('switch')).not.toBeChecked();
  await readerPage.goto(url);
  await expect(readerPage.getByRole('heading')).toHaveText('Card unavailable');
});

test('the card opens offline on a phone that has never shown it', async ({ server, openPhone }) => {
  const { owner, carer, baby } = await server.createFamily();
  const page = await openPhone({ user: carer });
  const hasEnabledCard = async (response) =>
    response.url().endsWith('/emergency-card') &&
    response.request().method() === 'GET' &&
    (await response.json()).enabled;
  const prefetch = page.waitForResponse(hasEnabledCard);
  const { body: card } = await owner.api.put(`/babies/${baby.id}/emergency-card`, {
    bloodType: 'B Rh-',
    enabled: true,
  });
  await prefetch;
  await page.context().setOffline(true);
  await openHealthScreen(page, 'Emergency card');
  expect(await scanQrCode(page)).toBe(card.url);
  await expect(getText(page, 'B Rh-')).toBeVisible();
});

test('the page for printing holds a readable QR code', async ({
  server,
  openPhone,
  page: printedPage,
}) => {
  const { owner, baby } = await server.createFamily();
  const { body: card } = await owner.api.put(`/babies/${baby.id}/emergency-card`, {
    enabled: true,
  });
  const page = await openPhone({ user: owner });
  await openHealthScreen(page, 'Emergency card');
  await tapButton(page, 'Share or print the code');
  await printedPage.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  expect(await scanQrCode(printedPage)).toBe(card.url);
});
