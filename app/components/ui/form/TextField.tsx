import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { COLORS } from '@/constants/theme';
import { ErrorText } from '../ErrorText';
import { Text } from '../Text';
import { ROW_CLASSES } from './ValueRow';

interface InputProps extends Omit<TextInputProps, 'onChange' | 'value'> {
  label: string;
  value: string;
  onChange(value: string): void;
  error?: string;
  ref?: Ref<TextInput>;
}

function BaseInput({ label, onChange, error, className = '', ...props }: InputProps) {
  return (
    <TextInput
      aria-label={label}
      onChangeText={onChange}
      placeholderTextColor={COLORS.muted}
      selectionColor={COLORS.sleep}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      className={`text-[16px] text-white ${error ? 'border-danger-text' : 'border-outline'} ${className}`}
      {...props}
    />
  );
}

/** A boxed input under its label. */
export function TextField({
  isLabelHidden = false,
  ...props
}: InputProps & { isLabelHidden?: boolean }) {
  return (
    <View className="gap-1.5">
      {!isLabelHidden && <Text variant="strong">{props.label}</Text>}
      <BaseInput
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        className={`rounded-xl border px-3.5 py-3 font-regular ${props.multiline ? 'min-h-[76px]' : 'min-h-[50px]'} ${props.className ?? ''}`}
      />
      <ErrorText message={props.error} />
    </View>
  );
}

/** A label on the left and an underlined input, with an optional `unit`, on the right. */
export function InputRow({ unit, ...props }: InputProps & { unit?: string }) {
  return (
    <View>
      <View className={ROW_CLASSES}>
        <Text variant="strong" className={unit ? 'flex-1' : 'max-w-[50%]'}>
          {props.label}
        </Text>
        <BaseInput
          {...props}
          className={`mb-2 min-h-11 min-w-0 border-b pb-0 pt-2 text-right font-strong ${unit ? 'w-[72px]' : 'flex-1'}`}
        />
        {unit !== undefined && (
          <Text tone="muted" className="min-w-6">
            {unit}
          </Text>
        )}
      </View>
      <ErrorText message={props.error} />
    </View>
  );
}
