import { Switch, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { Text } from '../Text';
import { ROW_CLASSES } from './ValueRow';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  return (
    <View className={ROW_CLASSES}>
      <View className="flex-1 py-1">
        <Text variant="strong">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <Switch
        aria-label={label}
        hitSlop={12}
        value={value}
        onValueChange={onChange}
        thumbColor={COLORS.white}
        ios_backgroundColor={COLORS.hairline}
        trackColor={{ false: COLORS.outline, true: COLORS.diaper }}
      />
    </View>
  );
}
