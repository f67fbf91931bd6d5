import { mentorProfileSchema, type MentorProfile } from '@aydede/core/community';
import { useTranslation } from 'react-i18next';
import { DisplayNamePrompt } from '@/components/social/DisplayNamePrompt';
import { Button, Card, Field, Screen, SubmitButton, Text, TextField } from '@/components/ui';
import { useRemoteAction } from '@/hooks/social/useRemoteAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/stores/session';

export function MentorProfileScreen({ route }: ScreenProps<'MentorProfile'>) {
  const { t } = useTranslation('community');
  const { api } = useAccount();
  const { groupId, intro } = route.params;
  const { runAction, isPending } = useRemoteAction();
  const form = useSchemaForm(() => mentorProfileSchema, { intro: intro ?? '' });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const path = `/groups/${groupId}/mentors/me`;

  async function saveProfile(profile: MentorProfile) {
    await api.put(path, profile);
    leaveScreen();
  }

  async function deleteProfile() {
    await api.delete(path);
    leaveScreen();
  }

  return (
    <Screen title={t('mentors.badge')}>
      <Card className="gap-3">
        <Text tone="muted">{t('mentors.terms', { group: t(`groups.${groupId}.name`) })}</Text>
        <Field form={form} name="intro">
          {(field) => (
            <TextField
              {...field}
              multiline
              label={t('mentors.intro')}
              placeholder={t('mentors.introExample')}
            />
          )}
        </Field>
        <DisplayNamePrompt />
        <SubmitButton form={form} onSubmit={saveProfile} />
        {intro !== null && (
          <Button
            variant="plain"
            label={t('mentors.leave')}
            isLoading={isPending}
            onPress={() => runAction(deleteProfile)}
          />
        )}
      </Card>
    </Screen>
  );
}
