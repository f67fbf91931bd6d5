import type { Listing, ListingKind } from '@aydede/core/market';
import { ConversationScreen } from '@/screens/market/ConversationScreen';
import { InboxScreen } from '@/screens/market/InboxScreen';
import { ListingEditorScreen } from '@/screens/market/ListingEditorScreen';
import { ListingScreen } from '@/screens/market/ListingScreen';
import { MarketScreen } from '@/screens/market/MarketScreen';
import type { RouteTable } from '../routeTypes';

export type MarketParamList = {
  Market: undefined;
  Listing: { listingId: string };
  /** Edits `listing`, or starts a new listing of `kind`. */
  ListingEditor: { listing?: Listing; kind?: ListingKind };
  Inbox: undefined;
  Conversation: { conversationId: string };
};

export const marketRoutes: RouteTable<MarketParamList> = {
  Market: { scope: 'account', getComponent: () => MarketScreen },
  Listing: { scope: 'account', getComponent: () => ListingScreen },
  ListingEditor: { scope: 'account', getComponent: () => ListingEditorScreen },
  Inbox: { scope: 'account', getComponent: () => InboxScreen },
  Conversation: { scope: 'account', getComponent: () => ConversationScreen },
};
