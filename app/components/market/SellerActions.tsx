import type { Listing } from '@aydede/core/market';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useRemoteAction } from '@/hooks/social/useRemoteAction';

export function SellerActions({ listing }: { listing: Listing }) {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useNavigation();
  const { runAction, isPending } = useRemoteAction();
  const path = `/listings/${listing.id}`;
  const isSold = listing.status === 'sold';

  const toggleStatus = () =>
    runAction((api) => api.put(`${path}/status`, { status: isSold ? 'active' : 'sold' }));

  const confirmDeletion = () =>
    runAction(
      async (api) => {
        await api.delete(path);
        navigation.dispatch(StackActions.popTo('Market'));
      },
      t('deletion', { returnObjects: true }),
    );

  return (
    <>
      <Button
        label={t(isSold ? 'relist' : `${listing.kind}.close`)}
        isLoading={isPending}
        onPress={toggleStatus}
      />
      <Button
        variant="outline"
        label={t('common:edit')}
        onPress={() => navigation.navigate('ListingEditor', { listing })}
      />
      <Button variant="plain" label={t('common:delete')} onPress={confirmDeletion} />
    </>
  );
}
