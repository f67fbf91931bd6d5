import { tapButton, tapTab } from '../support/actions';

export async function openImportFromSettings(page, strings) {
  await tapTab(page, strings.common.tabs.More);
  await tapButton(page, new RegExp(`^${strings.account.title},`));
  await tapButton(page, new RegExp(`^${strings.importing.link.title}`));
}

/** Taps the button named `buttonName` and picks `files`, each with a `name` and a `text`. */
export async function chooseFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles(
    files.map(({ name, text }) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text) })),
  );
}
