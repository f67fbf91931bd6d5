import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  type UseFormReturn,
} from 'react-hook-form';

interface FieldControl<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
  /** Lets the form focus the first invalid input, which scrolls it into view. */
  ref: RefCallBack;
}

interface FieldProps<Input extends FieldValues, Name extends FieldPath<Input>, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  name: Name;
  children(control: FieldControl<FieldPathValue<Input, Name>>): ReactElement;
}

/** Connects one field of a `useSchemaForm` form to any row or input. */
export function Field<Input extends FieldValues, Name extends FieldPath<Input>, Output>({
  form,
  name,
  children,
}: FieldProps<Input, Name, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref } = field;
  return children({ value, onChange, ref, error: fieldState.error?.message });
}
