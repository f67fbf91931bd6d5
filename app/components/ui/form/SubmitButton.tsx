import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { submitForm } from '@/hooks/useSchemaForm';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';

/** From this many fields on, an invalid one can be scrolled out of view. */
const LONG_FORM_FIELD_COUNT = 4;

interface SubmitButtonProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  onSubmit(values: Output): Promise<unknown>;
  label?: string;
}

/** Validates and submits `form`. If `onSubmit` rejects, it shows why and the form keeps its values. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  onSubmit,
  label,
}: SubmitButtonProps<Input, Output>) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const needsSummary =
    Object.keys(errors).length > 0 && Object.keys(form.getValues()).length >= LONG_FORM_FIELD_COUNT;
  return (
    <View className="gap-1">
      <ErrorText
        message={errors.root?.message ?? (needsSummary ? t('validation.checkFields') : null)}
      />
      <Button
        label={label ?? t('save')}
        isLoading={isSubmitting}
        onPress={() => submitForm(form, onSubmit)}
      />
    </View>
  );
}
