import { View, type ViewProps } from 'react-native';

export const GLASS_CLASSES = 'rounded-card border border-hairline bg-glass';

const PADDING_CLASSES = { none: '', rows: 'px-4 py-1', regular: 'p-4', large: 'p-6' };

interface CardProps extends ViewProps {
  padding?: keyof typeof PADDING_CLASSES;
}

export function Card({ padding = 'regular', className = '', ...props }: CardProps) {
  return (
    <View className={`${GLASS_CLASSES} ${PADDING_CLASSES[padding]} ${className}`} {...props} />
  );
}
