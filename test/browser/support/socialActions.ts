import { tapButton } from './actions';

export const getVisibleByTestId = (page, testId) =>
  page.getByTestId(testId).filter({ visible: true });

export const tapLinkCard = (page, title) => tapButton(page, new RegExp(`^${title},`));

export async function openFromMore(page, title) {
  await page.getByRole('tab', { name: /^(More|Diğer)$/ }).click();
  await tapLinkCard(page, title);
  return page;
}

/** Taps the button `buttonName` and answers the file chooser with `buffers`. */
export async function chooseImages(page, buffers, buttonName = 'Library') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** Counts the images inside `locator` that were downloaded and decoded. */
export function countLoadedImages(locator) {
  return locator
    .locator('img[src^="http"]')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
}
