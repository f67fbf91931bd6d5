import { createPhotoFormSchema, type PhotoDetails } from '@aydede/core/photos';
import { getLocalDate } from '@aydede/core/time';
import { useTranslation } from 'react-i18next';
import { Card, DateRow, Field, Screen, SubmitButton, TextField } from '@/components/ui';
import { editDiaryPhoto } from '@/data/photos/diaryPhotos';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';

export function EditPhotoScreen({ route }: ScreenProps<'EditPhoto'>) {
  const { t } = useTranslation(['photos', 'common']);
  const account = useAccount();
  const { timeZone } = useBaby();
  const { photoId, caption, takenAt } = route.params;
  const date = getLocalDate(Date.parse(takenAt), timeZone);
  const form = useSchemaForm(() => createPhotoFormSchema(takenAt, timeZone, Date.now()), {
    caption,
    date,
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function saveDetails(details: PhotoDetails) {
    await editDiaryPhoto(account, photoId, details);
    leaveScreen();
  }

  return (
    <Screen title={t('editTitle')}>
      <Card className="gap-3">
        <Field form={form} name="caption">
          {(field) => <TextField {...field} multiline label={t('caption')} />}
        </Field>
        <Field form={form} name="date">
          {(field) => <DateRow {...field} label={t('common:date')} initialValue={date} />}
        </Field>
        <SubmitButton form={form} onSubmit={saveDetails} />
      </Card>
    </Screen>
  );
}
