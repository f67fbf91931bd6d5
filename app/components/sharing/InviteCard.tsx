import { INVITE_TTL_HOURS, inviteFormSchema, type Invite } from '@aydede/core/babies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Field, SubmitButton, Text } from '@/components/ui';
import { updateUser } from '@/data/auth/session';
import { createInvite } from '@/data/babies/babyRequests';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createInviteLink } from '@/navigation/inviteLinks';
import { getServices } from '@/platform/services';
import { useBaby } from '@/stores/babies';
import { useAccount, useUser } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';
import { DisplayNameField } from './DisplayNameField';

export function InviteCard() {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const baby = useBaby();
  const form = useSchemaForm(() => inviteFormSchema, { displayName: useUser().displayName });
  const [invite, setInvite] = useState<Invite>();

  async function requestInvite({ displayName }: { displayName: string }) {
    if (displayName) await updateUser(account, { displayName });
    setInvite(await createInvite(account, baby.id));
  }

  function shareInvite({ code }: Invite) {
    getServices()
      .shareText(t('invite.message', { name: baby.name, code, link: createInviteLink(code) }))
      .catch(showErrorToast);
  }

  return (
    <Card padding="large" className="gap-3">
      <Text variant="heading" role="heading">
        {t('invite.title')}
      </Text>
      {invite ? (
        <>
          <Text
            variant="monoLarge"
            selectable
            testID="invite-code"
            className="text-center tracking-[4px]"
          >
            {invite.code}
          </Text>
          <Text tone="muted">{t('invite.instructions', { hours: INVITE_TTL_HOURS })}</Text>
          <Button
            icon="share-outline"
            label={t('invite.share')}
            onPress={() => shareInvite(invite)}
          />
        </>
      ) : (
        <>
          <Text tone="muted">{t('invite.explanation')}</Text>
          <Field form={form} name="displayName">
            {(field) => <DisplayNameField {...field} />}
          </Field>
          <SubmitButton form={form} label={t('invite.create')} onSubmit={requestInvite} />
        </>
      )}
    </Card>
  );
}
