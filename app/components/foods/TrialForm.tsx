import {
  createFoodTrialFormSchema,
  FOOD_REACTIONS,
  type FoodTrial,
  type FoodTrialForm,
} from '@aydede/core/records';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RedFlagCard } from '@/components/safety/RedFlagCard';
import {
  Button,
  Card,
  ChipGroup,
  DateRow,
  Field,
  Notice,
  SubmitButton,
  Text,
  TextField,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';

export function TrialForm({ foodCode, trial }: { foodCode: string; trial: FoodTrial | null }) {
  const { t } = useTranslation(['foods', 'common']);
  const { writer } = useAccount();
  const baby = useBaby();
  const today = useToday(baby.timeZone);
  const deleteRecord = useDeleteRecord();
  const form = useSchemaForm(() => createFoodTrialFormSchema(baby.birthDate, today), {
    date: trial?.date ?? today,
    reaction: trial?.reaction ?? 'none',
    note: trial?.note ?? '',
  });
  const reaction = useWatch({ control: form.control, name: 'reaction' });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const reactionOptions = FOOD_REACTIONS.map((value) => ({
    value,
    label: t(`reactions.${value}`),
  }));

  async function saveTrial(values: FoodTrialForm) {
    await writer.saveRecord(baby.id, 'foodTrial', { id: foodCode, foodCode, ...values });
    leaveScreen();
  }

  async function deleteTrial(storedTrial: FoodTrial) {
    if (await deleteRecord('foodTrial', storedTrial)) leaveScreen();
  }

  return (
    <Card padding="large" className="gap-3">
      <Field form={form} name="date">
        {(field) => <DateRow label={t('common:date')} initialValue={today} {...field} />}
      </Field>
      <Text variant="strong">{t('trial.reaction')}</Text>
      <Field form={form} name="reaction">
        {(field) => <ChipGroup label={t('trial.reaction')} options={reactionOptions} {...field} />}
      </Field>
      {reaction === 'breathing' && (
        <RedFlagCard redFlag={{ code: 'allergicReaction', level: 'call112' }} />
      )}
      {reaction !== 'none' && reaction !== 'breathing' && (
        <Notice icon="warning-outline" message={t('trial.reactionAdvice')} />
      )}
      <Field form={form} name="note">
        {(field) => <TextField multiline label={t('common:note')} {...field} />}
      </Field>
      <SubmitButton form={form} onSubmit={saveTrial} />
      {trial && (
        <Button variant="plain" label={t('trial.remove')} onPress={() => deleteTrial(trial)} />
      )}
    </Card>
  );
}
