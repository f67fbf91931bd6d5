import type { Post } from '@aydede/core/community';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { SwitchRow, Text } from '@/components/ui';
import { useMessageDraft } from '@/hooks/social/useMessageDraft';
import { DraftWarning } from './DraftWarning';

export function ReplyComposer({ thread, replies = [] }: { thread: Post; replies?: Post[] }) {
  const { t } = useTranslation('community');
  const [anonymousChoice, setAnonymousChoice] = useState<boolean>();
  // Defaults to the user's last post here, so that a follow-up does not reveal its author.
  const lastOwnPost = [...replies, thread].find((post) => post.isOwn);
  const anonymous = anonymousChoice ?? lastOwnPost?.anonymous ?? false;
  const draft = useMessageDraft(`/posts/${thread.id}/replies`, { anonymous });
  return (
    <View className="shrink gap-1">
      <ScrollView className="grow-0" keyboardShouldPersistTaps="handled">
        <DraftWarning text={draft.value} />
      </ScrollView>
      {!thread.isOwn && (
        <SwitchRow label={t('reply.anonymous')} value={anonymous} onChange={setAnonymousChoice} />
      )}
      {thread.isOwn && thread.anonymous && (
        <Text variant="small" tone="muted">
          {t('reply.staysAnonymous')}
        </Text>
      )}
      <MessageComposer {...draft} label={t('reply.label')} sendLabel={t('send')} />
    </View>
  );
}
