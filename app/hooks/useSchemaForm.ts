import { toNestErrors } from '@hookform/resolvers';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { getErrorMessage, getValidationMessage } from '@/locales/errorMessages';

/**
 * A react-hook-form form with translated zod errors. `createSchema` runs at each validation, so it
 * can read the clock.
 */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  createSchema: () => z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver(input, _context, options) {
      const result = createSchema().safeParse(input, { reportInput: true });
      if (result.success) return { values: result.data, errors: {} };
      const errorsByPath: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        errorsByPath[issue.path.join('.')] ??= {
          type: issue.code,
          message: getValidationMessage(issue),
        };
      }
      return { values: {}, errors: toNestErrors(errorsByPath, options) };
    },
  });
}

/** Validates `form` and calls `onSubmit`; a rejection becomes the form's root error. */
export async function submitForm<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): Promise<void> {
  try {
    await form.handleSubmit(onSubmit)();
  } catch (error) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}
