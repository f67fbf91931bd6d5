import { threadFormSchema, type NewThread, type Post } from '@aydede/core/community';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DraftWarning } from '@/components/community/DraftWarning';
import { DisplayNamePrompt } from '@/components/social/DisplayNamePrompt';
import { Card, Field, Screen, SubmitButton, SwitchRow, Text, TextField } from '@/components/ui';
import { createId } from '@/data/ids';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatUserName } from '@/locales/socialText';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/stores/session';

export function NewThreadScreen({ route, navigation }: ScreenProps<'NewThread'>) {
  const { t } = useTranslation('community');
  const { api } = useAccount();
  const { groupId, askedUser } = route.params;
  const [requestId] = useState(createId);
  const form = useSchemaForm(() => threadFormSchema, { body: '', anonymous: false });
  const { body = '', anonymous } = useWatch({ control: form.control });
  const leaveScreen = useDiscardGuard(body.trim() !== '');
  const group = t(`groups.${groupId}.name`);

  async function publishThread(values: NewThread) {
    const request = { ...values, requestId, askedUserId: askedUser?.id };
    const { data: post } = await api.post<Post>(`/groups/${groupId}/posts`, request);
    leaveScreen(() => navigation.replace('Thread', { threadId: post.id }));
  }

  return (
    <Screen title={t('thread.new')}>
      <Card className="gap-3">
        <Text variant="caption" tone="muted">
          {askedUser
            ? t('thread.askedAudience', { group, name: formatUserName(askedUser) })
            : t('thread.audience', { group })}
        </Text>
        <Field form={form} name="body">
          {(field) => <TextField {...field} multiline label={t('thread.label')} className="h-36" />}
        </Field>
        <DraftWarning text={body} />
        <Field form={form} name="anonymous">
          {(field) => (
            <SwitchRow {...field} label={t('thread.anonymous')} hint={t('thread.anonymousHint')} />
          )}
        </Field>
        {!anonymous && <DisplayNamePrompt />}
        <SubmitButton form={form} label={t('thread.publish')} onSubmit={publishThread} />
      </Card>
      <Text variant="small" tone="muted">
        {t('guidelines')}
      </Text>
    </Screen>
  );
}
