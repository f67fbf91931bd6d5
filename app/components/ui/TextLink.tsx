import { Pressable } from 'react-native';
import { Text } from './Text';

export function TextLink({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center px-1 active:opacity-60"
    >
      <Text variant="strong" className="text-center underline">
        {label}
      </Text>
    </Pressable>
  );
}
