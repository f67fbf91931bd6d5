import type { ListingDetails } from '@aydede/core/market';
import type { ServerContext } from '@aydede/server/context';
import { openConversation } from '@aydede/server/market/conversations';
import { createListing, setListingPhoto } from '@aydede/server/market/listingCommands';
import { sendMessage } from '@aydede/server/market/messages';
import { drawIllustration, type IllustrationName } from './illustrations';

export type DemoMemberIds = Record<'elif' | 'zeynep' | 'selin', string>;

interface DemoListing extends Omit<ListingDetails, 'kind'> {
  seller: keyof DemoMemberIds;
  /** A listing without one is a wanted listing. */
  illustration?: IllustrationName;
}

const DEMO_LISTINGS: DemoListing[] = [
  {
    seller: 'elif',
    illustration: 'bodysuit',
    title: 'Pamuklu zıbın, 5 adet',
    description: 'Lekesiz, az giyildi.',
    size: '0-3',
    priceTry: 250,
    city: 'İstanbul',
  },
  {
    seller: 'selin',
    title: 'Kışlık uyku tulumu',
    description: '2,5 tog olursa çok iyi olur.',
    size: '6-9',
    priceTry: 0,
    city: 'İzmir',
  },
  {
    seller: 'selin',
    illustration: 'moon',
    title: 'Ay şeklinde gece lambası',
    description: '',
    size: 'none',
    priceTry: 180,
    city: 'İzmir',
  },
  {
    seller: 'zeynep',
    illustration: 'bodysuit',
    title: 'Kısa kollu body seti',
    description: 'İhtiyacı olana hediye.',
    size: '6-9',
    priceTry: 0,
    city: 'Ankara',
  },
  {
    seller: 'zeynep',
    illustration: 'stroller',
    title: 'Çift yönlü bebek arabası',
    description: 'Yağmurluğuyla birlikte. Tek elle katlanıyor.',
    size: 'none',
    priceTry: 3750,
    city: 'Ankara',
  },
];

export async function seedListings(
  context: ServerContext,
  memberIds: DemoMemberIds,
): Promise<void> {
  for (const [index, { seller, illustration, ...details }] of DEMO_LISTINGS.entries()) {
    const id = `demo-listing-${index}`;
    await createListing(context, memberIds[seller], id, {
      ...details,
      kind: illustration ? 'sale' : 'wanted',
    });
    if (illustration)
      await setListingPhoto(
        context,
        memberIds[seller],
        id,
        await drawIllustration(illustration, index),
      );
  }
  const conversation = await openConversation(context, memberIds.selin, 'demo-listing-0');
  await sendMessage(context, memberIds.selin, conversation, {
    body: 'Merhaba, zıbınlar duruyor mu?',
  });
}
