import { Pressable, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionGroupProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, role = 'button', isSelected = false }: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-full border px-3 active:opacity-70 ${isSelected ? 'border-white bg-white' : 'border-outline'}`}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? COLORS.purple : COLORS.white} />}
      <Text variant="captionStrong" tone={isSelected ? 'purple' : 'default'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
