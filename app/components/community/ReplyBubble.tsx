import type { Post } from '@aydede/core/community';
import { View } from 'react-native';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { formatSentAt } from '@/locales/socialText';
import { PostByline } from './PostByline';
import { PostMenu } from './PostMenu';

export function ReplyBubble({ reply }: { reply: Post }) {
  const header = (
    <View className="max-w-full flex-row items-center pl-1">
      <PostByline post={reply} />
      {/* The key closes an open menu when the list recycles this row. */}
      <PostMenu key={reply.id} post={reply} />
    </View>
  );
  return (
    <MessageBubble
      isOwn={reply.isOwn}
      header={header}
      text={reply.body}
      footnote={formatSentAt(reply.createdAt)}
    />
  );
}
