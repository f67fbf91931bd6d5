import { foodCheckFormSchema } from '@aydede/core/foods';
import { getAge } from '@aydede/core/time';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QuotaCaption } from '@/components/account/QuotaCaption';
import { FoodCheckResult } from '@/components/foods/FoodCheckResult';
import { MedicalNotice } from '@/components/safety/MedicalNotice';
import { UrgentCareBanner } from '@/components/safety/UrgentCareBanner';
import { Card, Field, LinkCard, Screen, SubmitButton, Text, TextField } from '@/components/ui';
import { useFoodCheck } from '@/hooks/foods/useFoodCheck';
import { useToday } from '@/hooks/useClock';
import { submitForm, useSchemaForm } from '@/hooks/useSchemaForm';
import { useBaby } from '@/stores/babies';

export function FoodCheckScreen() {
  const { t } = useTranslation('foods');
  const navigation = useNavigation();
  const { birthDate, timeZone } = useBaby();
  const today = useToday(timeZone);
  const form = useSchemaForm(() => foodCheckFormSchema, { food: '' });
  const typedFood = useWatch({ control: form.control, name: 'food' });
  const { reply, isOffline, submitFood } = useFoodCheck(typedFood);
  return (
    <Screen title={t('check.title')}>
      <Card className="gap-2">
        <Field form={form} name="food">
          {(field) => (
            <TextField
              label={t('check.label')}
              placeholder={t('check.placeholder')}
              returnKeyType="search"
              onSubmitEditing={() => submitForm(form, submitFood)}
              {...field}
            />
          )}
        </Field>
        <Text variant="caption" tone="muted">
          {t('check.hint')}
        </Text>
        <SubmitButton form={form} label={t('check.submit')} onSubmit={submitFood} />
        <QuotaCaption quota="assistant" />
      </Card>
      <UrgentCareBanner ageDays={getAge(birthDate, today).totalDays} text={typedFood} />
      {reply && <FoodCheckResult reply={reply} />}
      {isOffline && (
        <LinkCard
          icon="nutrition"
          title={t('guide.title')}
          subtitle={t('check.offline')}
          onPress={() => navigation.navigate('FoodGuide')}
        />
      )}
      <MedicalNotice />
    </Screen>
  );
}
