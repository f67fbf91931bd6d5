import type { Exchange } from '@aydede/core/guidance';
import { memo } from 'react';
import { View } from 'react-native';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { RedFlagCard } from '@/components/safety/RedFlagCard';
import { formatDateTime } from '@/locales/format';
import { useBaby } from '@/stores/babies';
import { AnswerLine } from './AnswerLine';

export const AssistantExchange = memo(function AssistantExchange({
  exchange,
}: {
  exchange: Exchange<'assistant'>;
}) {
  const { text, createdAt, redFlag, blocks, notice } = exchange;
  const { timeZone } = useBaby();
  return (
    <View testID="exchange" className="gap-1 pb-3">
      <MessageBubble isOwn text={text} footnote={formatDateTime(createdAt, timeZone)} />
      {redFlag && <RedFlagCard redFlag={redFlag} />}
      {blocks.length > 0 && (
        <MessageBubble isOwn={false}>
          {blocks.map((block, index) => (
            <AnswerLine key={index} {...block} />
          ))}
        </MessageBubble>
      )}
      <AnswerLine type="footnote" text={notice} />
    </View>
  );
});
