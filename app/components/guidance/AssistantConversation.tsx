import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { UrgentSignsLink } from '@/components/safety/UrgentSignsLink';
import { Chip, QueryFallback } from '@/components/ui';
import { useGuidanceHistory } from '@/hooks/guidance/useGuidanceHistory';
import { useBaby } from '@/stores/babies';
import { AssistantExchange } from './AssistantExchange';
import { EarlierPageButton } from './EarlierPageButton';

const STARTER_KEYS = ['sleep', 'vaccine', 'waking', 'play'] as const;

export function AssistantConversation({ onSuggestion }: { onSuggestion(text: string): void }) {
  const { t } = useTranslation('guidance');
  const { name } = useBaby();
  const history = useGuidanceHistory('assistant');
  const scrollView = useRef<ScrollView>(null);
  const revealedId = useRef<string>(undefined);
  const latestExchange = history.data?.[0];
  const hasOwnSuggestions =
    latestExchange && (latestExchange.urgent || latestExchange.topicIds.length > 0);
  const suggestions = hasOwnSuggestions
    ? latestExchange.suggestions
    : STARTER_KEYS.map((key) => t(`assistant.starters.${key}`)).filter(
        (text) => text !== latestExchange?.text,
      );

  // An answer can be taller than the screen, so the view scrolls to its start and not to the end.
  function revealExchange(id: string, { nativeEvent }: LayoutChangeEvent): void {
    if (id !== latestExchange?.id || id === revealedId.current) return;
    revealedId.current = id;
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <EarlierPageButton kind="assistant" />
      {!history.hasNextPage && (
        <MessageBubble isOwn={false} text={t('assistant.welcome', { name })} />
      )}
      {[...(history.data ?? [])].reverse().map((exchange) => (
        <View key={exchange.id} onLayout={(event) => revealExchange(exchange.id, event)}>
          <AssistantExchange exchange={exchange} />
        </View>
      ))}
      <View className="pt-2">
        {history.data ? (
          <View className="flex-row flex-wrap gap-2">
            {suggestions.map((text) => (
              <Chip key={text} label={text} onPress={() => onSuggestion(text)} />
            ))}
          </View>
        ) : (
          <QueryFallback query={history} />
        )}
      </View>
      <UrgentSignsLink />
    </ScrollView>
  );
}
