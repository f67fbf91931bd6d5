import { BLOOD_TYPES, emergencyDetailsSchema, type EmergencyDetails } from '@aydede/core/emergency';
import { useTranslation } from 'react-i18next';
import { Card, Field, Notice, Screen, SelectRow, SubmitButton, TextField } from '@/components/ui';
import { updateCard } from '@/data/health/emergencyCard';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';

const TEXT_FIELDS = ['contactsText', 'allergies', 'meds'] as const;

export function EmergencyCardEditorScreen({ route }: ScreenProps<'EmergencyCardEditor'>) {
  const { t } = useTranslation('health');
  const account = useAccount();
  const babyId = useBaby().id;
  const { bloodType, contactsText, allergies, meds } = route.params.details;
  const form = useSchemaForm(() => emergencyDetailsSchema, {
    bloodType,
    contactsText,
    allergies,
    meds,
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const bloodTypeOptions = [
    { value: '', label: t('emergency.unknownBloodType') },
    ...BLOOD_TYPES.map((value) => ({ value, label: value })),
  ];

  async function saveDetails(details: EmergencyDetails) {
    await updateCard(account, babyId, details);
    leaveScreen();
  }

  return (
    <Screen title={t('emergency.edit')}>
      <Notice message={t('emergency.followsRecords')} />
      <Card padding="large" className="gap-3">
        <Field form={form} name="bloodType">
          {({ value, onChange }) => (
            <SelectRow
              label={t('emergency.bloodType')}
              options={bloodTypeOptions}
              value={value ?? ''}
              onChange={(selected) => onChange(selected || null)}
            />
          )}
        </Field>
        {TEXT_FIELDS.map((name) => (
          <Field key={name} form={form} name={name}>
            {(field) => (
              <TextField
                {...field}
                multiline
                label={t(`emergency.fields.${name}.label`)}
                placeholder={t(`emergency.fields.${name}.placeholder`)}
              />
            )}
          </Field>
        ))}
        <SubmitButton form={form} onSubmit={saveDetails} />
      </Card>
    </Screen>
  );
}
