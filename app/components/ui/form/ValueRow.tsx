import { Keyboard, Pressable, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { ErrorText } from '../ErrorText';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export const ROW_CLASSES = 'min-h-[52px] flex-row items-center justify-between gap-3 py-1';

interface ValueRowProps {
  label: string;
  value: string;
  /** Without it the row is read-only. */
  onPress?(): void;
  icon?: IconName;
  error?: string;
}

/** A label on the left and a value on the right. */
export function ValueRow({ label, value, onPress, icon = 'chevron-down', error }: ValueRowProps) {
  const labelText = (
    <Text variant="strong" className="max-w-[50%] shrink-0">
      {label}
    </Text>
  );
  if (!onPress) {
    return (
      <View className={ROW_CLASSES}>
        {labelText}
        <Text tone="muted" className="min-w-0 flex-1 text-right">
          {value}
        </Text>
      </View>
    );
  }

  function handlePress() {
    Keyboard.dismiss();
    onPress?.();
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={`${label}, ${value}`}
        onPress={handlePress}
        className={`${ROW_CLASSES} active:opacity-70`}
      >
        {labelText}
        <Text variant="strong" className="min-w-0 flex-1 text-right underline">
          {value}
        </Text>
        <Icon name={icon} size={16} color={COLORS.muted} />
      </Pressable>
      <ErrorText message={error} />
    </View>
  );
}
