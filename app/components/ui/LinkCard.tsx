import { Pressable, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { GLASS_CLASSES } from './Card';
import { Icon, IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface LinkCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
}

export function LinkCard({ icon, title, subtitle, onPress }: LinkCardProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${subtitle}`}
      onPress={() => onPress()}
      className={`${GLASS_CLASSES} flex-row items-center gap-3 px-4 py-3 active:opacity-70`}
    >
      <IconDisc name={icon} />
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" color={COLORS.muted} />
    </Pressable>
  );
}
