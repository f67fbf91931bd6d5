import { getStorageLimitBytes } from '@aydede/core/plans';
import sharp from 'sharp';
import {
  createJpeg,
  createSidewaysJpeg,
  downloadImage,
  drawTestImage,
  getUrlStatus,
  listPhotos,
  readHeic,
  setUsedBytes,
  uploadPhoto,
} from '../../support/images';
import { getButton, getInput, getText, pickDateTime, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  chooseImages,
  countLoadedImages,
  getVisibleByTestId,
  openFromMore,
  tapLinkCard,
} from '../support/socialActions';

/** The upload loop backs off for up to 30 seconds. */
const UPLOAD_TIMEOUT = { timeout: 90_000 };

const getTiles = (page) => getVisibleByTestId(page, 'photo-tile');

async function addPhotos(page, buffers, buttonName?) {
  await tapButton(page, 'Add photos');
  await chooseImages(page, buffers, buttonName);
  await getButton(page, 'Save').click(UPLOAD_TIMEOUT);
}

async function openViewer({ openPhone, server }) {
  const { owner, baby } = await server.createFamily();
  await uploadPhoto(owner, baby, { caption: 'Older', takenAt: '2026-03-01T10:00:00Z' });
  const { body: photo } = await uploadPhoto(owner, baby, {
    caption: 'Newer',
    takenAt: '2026-03-02T10:00:00Z',
  });
  const page = await openFromMore(await openPhone({ user: owner }), 'Photos');
  await tapButton(page, /^Newer,/);
  await page.getByTestId('gallery-image').first().waitFor();
  return { page, photo };
}

test("JPEG, PNG and HEIC photos appear on the co-carer's phone", async ({ openPhone, server }) => {
  const { owner, carer } = await server.createFamily();
  const carerPage = await openFromMore(await openPhone({ user: carer }), 'Photos');
  const page = await openFromMore(await openPhone({ user: owner }), 'Photos');
  await addPhotos(page, [
    await createJpeg(),
    await drawTestImage().png().toBuffer(),
    await readHeic(),
  ]);
  await expect.poll(() => countLoadedImages(getTiles(carerPage)), UPLOAD_TIMEOUT).toBe(3);
});

test('a text file is refused with an explanation', async ({ openPhone, server }) => {
  const { owner } = await server.createFamily();
  const page = await openFromMore(await openPhone({ user: owner }), 'Photos');
  await tapButton(page, 'Add photos');
  await chooseImages(page, [Buffer.from('not an image')]);
  await expect(page.getByRole('alert')).toContainText("isn't a photo");
  await expect(getButton(page, 'Save')).toBeHidden();
});

test('a sideways photo is stored upright and filed under the month it was taken', async ({
  openPhone,
  server,
}) => {
  const { owner, baby } = await server.createFamily();
  const page = await openFromMore(await openPhone({ user: owner }), 'Photos');
  await addPhotos(page, [await createSidewaysJpeg('2026:01:31 23:30:00')], 'Camera');
  await expect(page.getByRole('heading', { name: 'January 2026' })).toBeVisible();
  await expect.poll(() => listPhotos(owner, baby), UPLOAD_TIMEOUT).toHaveLength(1);
  const [{ url }] = await listPhotos(owner, baby);
  const { width, height, exif } = await sharp(await downloadImage(url)).metadata();
  expect([width, height, exif]).toEqual([1536, 2048, undefined]);
});

test('a photo added offline survives a restart and uploads once', async ({ openPhone, server }) => {
  const { owner, baby } = await server.createFamily();
  const page = await openFromMore(await openPhone({ user: owner }), 'Photos');
  // Only the API is unreachable, because the preview has to load again.
  await page.route(`${server.url}/**`, (route) => route.abort());
  await addPhotos(page, [await createJpeg()]);
  await expect(getTiles(page)).toHaveAccessibleName(/not backed up yet/);
  await page.reload();
  await openFromMore(page, 'Photos');
  await expect(getTiles(page)).toHaveAccessibleName(/not backed up yet/);
  await page.unrouteAll();
  await expect.poll(() => countLoadedImages(getTiles(page)), UPLOAD_TIMEOUT).toBe(1);
  expect(await listPhotos(owner, baby)).toHaveLength(1);
});

test('full storage opens the paywall, and the photo uploads after an upgrade', async ({
  openPhone,
  server,
}) => {
  const { owner, baby } = await server.createFamily();
  await setUsedBytes(server, owner, getStorageLimitBytes('free'));
  const page = await openFromMore(await openPhone({ user: owner }), 'Photos');
  await addPhotos(page, [await createJpeg()]);
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
  await owner.api.post('/billing/trial');
  await expect.poll(() => listPhotos(owner, baby), UPLOAD_TIMEOUT).toHaveLength(1);
});

test('deleting the account ends the session and makes photo URLs answer 404', async ({
  openPhone,
  server,
}) => {
  const { owner } = await server.createFamily();
  const page = await openFromMore(await openPhone({ user: owner }), 'Photos');
  await addPhotos(page, [await createJpeg()]);
  const url = await getTiles(page).locator('img[src^="http"]').getAttribute('src');
  expect(await getUrlStatus(url)).toBe(200);
  await tapButton(page, 'Back');
  await tapLinkCard(page, 'Settings');
  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete everything');
  await expect(getInput(page, 'Email')).toBeVisible();
  expect(await getUrlStatus(url)).toBe(404);
  expect((await server.api.post('/auth/refresh', owner.session)).status).toBe(401);
});

test.describe('viewer', () => {
  /** Moves one finger per `[startX, endX]` pair horizontally across the photo. */
  async function dragFingers(page, paths) {
    const session = await page.context().newCDPSession(page);
    const stepCount = 10;
    for (let step = 0; step <= stepCount; step++) {
      const touchPoints = paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / stepCount,
        y: 400,
      }));
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test('a swipe shows the next photo', async ({ openPhone, server }) => {
    const { page } = await openViewer({ openPhone, server });
    await dragFingers(page, [[370, 20]]);
    await expect(getText(page, 'Older')).toBeVisible();
  });

  test('a pinch zooms in', async ({ openPhone, server }) => {
    const { page } = await openViewer({ openPhone, server });
    await dragFingers(page, [
      [170, 30],
      [220, 360],
    ]);
    const getWidth = async () =>
      (await page.getByTestId('gallery-image').first().boundingBox()).width;
    await expect.poll(getWidth).toBeGreaterThan(1.5 * page.viewportSize().width);
  });

  test('it stays on a photo whose new date changes the order', async ({ openPhone, server }) => {
    const { page } = await openViewer({ openPhone, server });
    await tapButton(page, 'Edit');
    await getInput(page, 'Caption').fill('First bath');
    await pickDateTime(page, 'Date', '2026-02-10');
    await tapButton(page, 'Save');
    await expect(page.getByRole('heading', { name: '10 February 2026' })).toBeVisible();
    await expect(getText(page, 'First bath')).toBeVisible();
  });

  test('Share passes on the full image', async ({ openPhone, server }) => {
    const { page } = await openViewer({ openPhone, server });
    const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share')]);
    expect(await sharp(await download.path()).metadata()).toMatchObject({
      format: 'jpeg',
      width: 96,
    });
  });

  test('deleting a photo shows its neighbor', async ({ openPhone, server }) => {
    const { page, photo } = await openViewer({ openPhone, server });
    await tapButton(page, 'Delete');
    await tapButton(page, 'Delete photo');
    await expect(getText(page, 'Older')).toBeVisible();
    expect(await getUrlStatus(photo.url)).toBe(404);
  });
});
