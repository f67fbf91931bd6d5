import { DEMO_LOGINS, seedDemoFamily } from '../../../dev/seed/demoFamily';
import { drawIllustration } from '../../../dev/seed/illustrations';
import { createParent, postThread, reportAsNewUsers } from '../../support/social';
import { getButton, getInput, getText, tapButton, tapTab } from '../support/actions';
import { MODERATOR_EMAIL, test } from '../support/fixtures';
import { auditScreen, SCREEN_VARIANTS } from '../support/screenAudit';
import {
  chooseImages,
  getVisibleByTestId,
  openFromMore,
  tapLinkCard,
} from '../support/socialActions';

for (const { language, width, strings } of SCREEN_VARIANTS) {
  const { common, community, market, photos } = strings;

  async function openDemoPhone({ openPhone, server }, linkTitle) {
    await seedDemoFamily(server.context);
    const user = await server.createUser(DEMO_LOGINS.owner);
    return openFromMore(await openPhone({ user, language, width }), linkTitle);
  }

  test(`photo screens pass the audit (${language}, ${width})`, async ({ openPhone, server }) => {
    const page = await openDemoPhone({ openPhone, server }, photos.title);
    await getVisibleByTestId(page, 'photo-tile').first().click();
    await page.getByTestId('gallery-image').first().waitFor();
    await auditScreen(page, 'photo-viewer');
    await tapButton(page, common.edit);
    await auditScreen(page, 'photo-edit');
    await tapButton(page, common.back);
    await tapButton(page, common.close);
    await auditScreen(page, 'photo-grid');
    await tapButton(page, photos.add.title);
    await chooseImages(
      page,
      [await drawIllustration('moon', 2), Buffer.from('not an image')],
      photos.picker.library,
    );
    await getButton(page, common.save).waitFor();
    await auditScreen(page, 'photo-add');
    await page.context().setOffline(true);
    await tapButton(page, common.save);
    await getButton(page, new RegExp(photos.upload.pending)).waitFor();
    await auditScreen(page, 'photo-offline');
  });

  test(`community screens pass the audit (${language}, ${width})`, async ({
    openPhone,
    server,
  }) => {
    const page = await openDemoPhone({ openPhone, server }, community.title);
    await auditScreen(page, 'community');
    await tapLinkCard(page, community.groups['3-6'].name);
    await auditScreen(page, 'community-group');
    await tapButton(page, community.thread.new);
    await auditScreen(page, 'community-new-thread');
    await tapButton(page, common.back);
    await tapTab(page, community.tabs.mentors);
    await auditScreen(page, 'community-mentors');
    await tapButton(page, common.back);
    await tapLinkCard(page, community.myThreads.title);
    await getVisibleByTestId(page, 'thread-card').click();
    await auditScreen(page, 'community-thread');
    await getInput(page, community.reply.label).fill('Dudakları morardı, nefes alamıyor');
    await getButton(page, /112/).waitFor();
    await auditScreen(page, 'community-red-flag');
  });

  test(`moderation and mentor screens pass the audit (${language}, ${width})`, async ({
    openPhone,
    server,
  }) => {
    const user = await createParent(server, 'Ece', MODERATOR_EMAIL);
    const { id } = await postThread(await server.createUser(), {
      body: 'Mağazamı takip edin, indirim var!',
      anonymous: true,
    });
    await reportAsNewUsers(server, `/posts/${id}`, 3);
    await user.api.post(`/posts/${id}/block`);
    const page = await openFromMore(await openPhone({ user, language, width }), community.title);
    await tapLinkCard(page, community.review.title);
    await auditScreen(page, 'community-review');
    await tapButton(page, common.back);
    await tapButton(page, community.blocked.title);
    await auditScreen(page, 'community-blocked');
    await tapButton(page, common.back);
    await tapLinkCard(page, community.groups['0-3'].name);
    await auditScreen(page, 'community-empty');
    await tapTab(page, community.tabs.mentors);
    await tapButton(page, community.mentors.join);
    await auditScreen(page, 'community-mentor-profile');
  });

  test(`marketplace screens pass the audit (${language}, ${width})`, async ({
    openPhone,
    server,
  }) => {
    const page = await openDemoPhone({ openPhone, server }, market.title);
    await getText(page, 'Çift yönlü bebek arabası').click();
    await auditScreen(page, 'market-listing');
    await tapButton(page, market.options);
    await auditScreen(page, 'market-menu');
    await tapButton(page, common.close);
    await tapButton(page, common.back);
    await auditScreen(page, 'market');
    await tapButton(page, market.newListing);
    await tapButton(page, market.publish);
    await getText(page, common.validation.checkFields).waitFor();
    await auditScreen(page, 'market-editor');
    await tapButton(page, new RegExp(`^${market.fields.city},`));
    await auditScreen(page, 'market-city');
    await tapButton(page, common.close);
    await tapButton(page, common.back);
    await tapButton(page, new RegExp(`^${market.inbox.title}`));
    await auditScreen(page, 'market-inbox');
    await getVisibleByTestId(page, 'conversation-card').click();
    await getInput(page, market.inbox.write).fill('Merhaba, evet duruyor.');
    await tapButton(page, community.send);
    await getVisibleByTestId(page, 'message-bubble').nth(1).waitFor();
    await auditScreen(page, 'market-conversation');
    await getVisibleByTestId(page, 'listing-card').click();
    await auditScreen(page, 'market-own-listing');
  });
}
