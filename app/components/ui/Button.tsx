import { createButton } from '@gluestack-ui/core/button/creator';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const BaseButton = createButton({
  Root: Pressable,
  Text,
  Group: View,
  Spinner: ActivityIndicator,
  Icon,
});

const VARIANT_CLASSES = {
  solid: 'bg-white',
  outline: 'border border-outline',
  plain: '',
  danger: 'bg-danger',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  icon,
  isLoading = false,
  isDisabled = false,
}: ButtonProps) {
  const contentColor = variant === 'solid' ? COLORS.purple : COLORS.white;
  return (
    <BaseButton
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-[52px] w-full flex-row items-center justify-center gap-2 rounded-card px-4 py-2 active:opacity-70 ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-50' : ''}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={contentColor} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} />}
      <Text
        variant="heading"
        tone={variant === 'solid' ? 'purple' : 'default'}
        className="shrink text-center"
      >
        {label}
      </Text>
    </BaseButton>
  );
}
