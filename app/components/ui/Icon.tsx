import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { COLORS } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control that contains an icon carries the accessibility label. */
export function Icon({ name, size = 20, color = COLORS.white }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

/** A purple icon on a disc of `color` that is `size` wide. */
export function IconDisc({ name, size = 40, color = COLORS.white }: IconProps) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: color }}
    >
      <Icon name={name} size={size * 0.52} color={COLORS.purple} />
    </View>
  );
}
