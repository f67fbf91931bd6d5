import { View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';
import { COLORS } from '@/constants/theme';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: string;
}

export function Badge({ label, icon, color = COLORS.white }: BadgeProps) {
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2 py-px"
      style={{ backgroundColor: color }}
    >
      {icon && <Icon name={icon} size={13} color={COLORS.purple} />}
      <Text variant="captionStrong" tone="purple" className="shrink">
        {label}
      </Text>
    </View>
  );
}
