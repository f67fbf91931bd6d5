import { getButton, getText, tapButton, tapTab } from '../support/actions';
import { test } from '../support/fixtures';
import { auditScreen, SCREEN_VARIANTS } from '../support/screenAudit';
import { addVirtualAuthenticator, spendQuota, submitFocus, tapRow } from './actions';

for (const { language, width, strings } of SCREEN_VARIANTS) {
  const { account, common, plans } = strings;

  test(`settings screens pass the audit (${language}, ${width})`, async ({ openPhone, server }) => {
    const { owner } = await server.createFamily();
    await spendQuota(server, owner, 'explainer', 1);
    const page = await openPhone({ user: owner, language, width });
    await addVirtualAuthenticator(page);
    await tapTab(page, common.tabs.More);
    await tapRow(page, account.title);
    await auditScreen(page, 'settings');
    for (const [name, label] of Object.entries({
      'display-name': account.name.label,
      notifications: account.notifications.title,
      export: account.export.title,
      privacy: account.privacy.title,
    })) {
      await tapRow(page, label);
      await auditScreen(page, name);
      await tapButton(page, common.back);
    }
    await tapRow(page, account.passkeys.title);
    await tapButton(page, account.passkeys.add);
    await getText(page, account.passkeys.added.replace('{{time}}', '')).waitFor();
    await auditScreen(page, 'passkeys');
    await tapButton(page, common.back);
    await tapRow(page, plans.plan);
    await tapButton(page, plans.trial.start.replace('{{days}}', '7'));
    await getButton(page, plans.trial.cancel.open).waitFor();
    await auditScreen(page, 'plans-trial');
    await tapButton(page, common.back);
    await getButton(page, account.deletion.open).scrollIntoViewIfNeeded();
    await auditScreen(page, 'settings-end');
    await tapButton(page, account.deletion.open);
    await auditScreen(page, 'delete-account');
    await tapButton(page, account.deletion.confirm);
    await tapButton(page, account.passkeys.signIn);
    await getText(page, account.errors.invalid_passkey).waitFor();
    await auditScreen(page, 'passkey-refused');
  });

  test(`the paywall passes the audit (${language}, ${width})`, async ({ openPhone, server }) => {
    const { owner } = await server.createFamily();
    await spendQuota(server, owner, 'briefing', 2);
    const page = await openPhone({ user: owner, language, width });
    await submitFocus(page, strings);
    await getText(page, plans.resetsAt).waitFor();
    await auditScreen(page, 'paywall');
  });
}
