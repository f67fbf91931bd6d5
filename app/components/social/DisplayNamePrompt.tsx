import { userUpdateSchema } from '@aydede/core/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Field, Notice, Sheet, SubmitButton, TextField } from '@/components/ui';
import { updateUser } from '@/data/auth/session';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAccount, useUser } from '@/stores/session';

const nameFormSchema = userUpdateSchema.pick({ displayName: true }).required();

/** Offers a user without a display name to choose one before they publish something. */
export function DisplayNamePrompt() {
  const { t } = useTranslation('community');
  const account = useAccount();
  const { displayName } = useUser();
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm(() => nameFormSchema, { displayName: '' });
  if (displayName !== '') return null;
  return (
    <Notice icon="person-circle-outline" message={t('name.hint', { name: t('unnamed') })}>
      <Chip label={t('name.add')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('name.add')} onClose={() => setIsOpen(false)}>
          <Field form={form} name="displayName">
            {(field) => <TextField {...field} label={t('name.label')} autoCapitalize="words" />}
          </Field>
          <SubmitButton form={form} onSubmit={(update) => updateUser(account, update)} />
        </Sheet>
      )}
    </Notice>
  );
}
