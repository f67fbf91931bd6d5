import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useUnreadMessageCount } from '@/hooks/market/useUnreadMessageCount';

export function InboxButton() {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const count = useUnreadMessageCount();
  return (
    <Pressable
      role="button"
      aria-label={
        count > 0 ? `${t('inbox.title')}, ${t('inbox.unread', { count })}` : t('inbox.title')
      }
      onPress={() => navigation.navigate('Inbox')}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Icon name="chatbubbles-outline" size={24} />
      {count > 0 && (
        <View className="absolute right-0 top-0 min-w-5 items-center rounded-full bg-feed px-1">
          <Text variant="captionStrong" tone="purple" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
