import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { OptionGroupProps } from '../Chip';
import { Icon } from '../Icon';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ROW_CLASSES, ValueRow } from './ValueRow';

export function OptionList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            className={`${ROW_CLASSES} active:opacity-70`}
          >
            <Text variant={option.value === value ? 'strong' : 'body'} className="flex-1">
              {option.label}
            </Text>
            {option.value === value && <Icon name="checkmark" />}
          </Pressable>
        ))}
      </RowGroup>
    </View>
  );
}

/** A row that opens a short list of options in a bottom sheet. */
export function SelectRow<Value extends string | number>({
  error,
  ...props
}: OptionGroupProps<Value> & { error?: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = props.options.find((option) => option.value === props.value)?.label;

  function handleChange(value: Value) {
    setIsOpen(false);
    props.onChange(value);
  }

  return (
    <>
      <ValueRow
        label={props.label}
        value={selectedLabel ?? t('choose')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={props.label} onClose={() => setIsOpen(false)}>
          <OptionList {...props} onChange={handleChange} />
        </Sheet>
      )}
    </>
  );
}
