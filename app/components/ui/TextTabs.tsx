import { Pressable, View } from 'react-native';
import type { OptionGroupProps } from './Chip';
import { Text } from './Text';

export function TextTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row flex-wrap border-b border-hairline">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`-mb-px min-h-11 grow items-center justify-center border-b-2 px-1 active:opacity-70 ${isSelected ? 'border-white' : 'border-transparent'}`}
          >
            <Text variant={isSelected ? 'strong' : 'body'} tone={isSelected ? 'default' : 'muted'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
