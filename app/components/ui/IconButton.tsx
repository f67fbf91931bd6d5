import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={24} />
    </Pressable>
  );
}
