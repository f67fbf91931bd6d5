import { Pressable, View } from 'react-native';
import { Icon, IconDisc, Text, type IconName } from '@/components/ui';
import { COLORS } from '@/constants/theme';

interface RecordRowProps {
  icon: IconName;
  color?: string;
  title: string;
  subtitle: string;
  onPress(): void;
}

/** A row of a `SectionCard` that opens its record. */
export function RecordRow({ icon, color, title, subtitle, onPress }: RecordRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-70"
    >
      <IconDisc name={icon} size={32} color={color} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color={COLORS.muted} />
    </Pressable>
  );
}
