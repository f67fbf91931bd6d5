import type { Conversation, Listing } from '@aydede/core/market';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/ui';
import { useRemoteAction } from '@/hooks/social/useRemoteAction';

export function ContactButton({ listing }: { listing: Listing }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { runAction, isPending } = useRemoteAction();
  if (listing.status === 'sold') return null;

  const openConversation = () =>
    runAction(async (api) => {
      const { data } = await api.post<Conversation>(`/listings/${listing.id}/conversations`, {});
      navigation.navigate('Conversation', { conversationId: data.id });
    });

  return (
    <>
      <Button
        icon="chatbubble-outline"
        label={t(`${listing.kind}.contact`)}
        isLoading={isPending}
        onPress={openConversation}
      />
      <Text variant="small" tone="muted">
        {t('safetyHint')}
      </Text>
    </>
  );
}
