import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';

interface MessageBubbleProps {
  /** The user's own messages are white and on the right; all others are glass and on the left. */
  isOwn: boolean;
  text?: string;
  /** A small line under the content, such as the time. */
  footnote?: string;
  /** Rendered above the bubble, such as the author. */
  header?: ReactNode;
}

export function MessageBubble({
  isOwn,
  text,
  footnote,
  header,
  children,
}: PropsWithChildren<MessageBubbleProps>) {
  return (
    <View testID="message-bubble" className={`py-1 ${isOwn ? 'items-end' : 'items-start'}`}>
      {header}
      <View
        className={`max-w-[88%] gap-1 rounded-[18px] px-3.5 py-2.5 ${isOwn ? 'rounded-br bg-white' : 'rounded-bl border border-hairline bg-glass'}`}
      >
        {text !== undefined && (
          <Text selectable tone={isOwn ? 'purple' : 'default'}>
            {text}
          </Text>
        )}
        {children}
        {footnote !== undefined && (
          <Text variant="small" tone={isOwn ? 'purple' : 'muted'} className="self-end">
            {footnote}
          </Text>
        )}
      </View>
    </View>
  );
}
