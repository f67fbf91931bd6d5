import type { Listing } from '@aydede/core/market';
import type { PublicUser } from '@aydede/core/social';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components/social/MenuButton';
import { useSafetyMenuItems } from '@/hooks/social/useSafetyMenuItems';

/** Reports someone else's listing, or blocks `otherUser`, who is its seller or a buyer. */
export function ListingMenu({ listing, otherUser }: { listing: Listing; otherUser: PublicUser }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { reportItems, blockItem } = useSafetyMenuItems({
    kind: 'listings',
    id: listing.id,
    user: otherUser,
    onBlocked: () => navigation.dispatch(StackActions.popTo('Market')),
  });
  return (
    <MenuButton
      label={t('options')}
      items={listing.isOwn ? [blockItem] : [...reportItems, blockItem]}
    />
  );
}
