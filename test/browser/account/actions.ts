import { readFile } from 'node:fs/promises';
import { runWithQuota } from '@aydede/server/quotas/quota';
import { getInput, tapButton, tapTab } from '../support/actions';

export async function openSettings(page) {
  await tapTab(page, 'More');
  await tapButton(page, /^Settings,/);
}

export async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

export async function downloadExport(page, buttonLabel) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonLabel),
  ]);
  return readFile(await download.path(), 'utf8');
}

export async function spendQuota(server, user, quotaName, useCount) {
  for (let index = 0; index < useCount; index++)
    await runWithQuota(server.context, user.id, quotaName, async () => undefined);
}

export const tapRow = (page, label) => tapButton(page, new RegExp(`^${label},`));

/** Asks for a personalised briefing, which counts against the `briefing` quota. */
export async function submitFocus(page, { briefing, common }) {
  await tapTab(page, common.tabs.Guide);
  await tapRow(page, briefing.title);
  await tapButton(page, briefing.personalise.open);
  await getInput(page, briefing.personalise.label).fill('Sleep');
  await tapButton(page, briefing.personalise.submit);
}
