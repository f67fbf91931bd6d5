import { Pressable, View } from 'react-native';
import { IconDisc, Text, type IconName } from '@/components/ui';

interface TimelineRowProps {
  icon: IconName;
  color: string;
  title: string;
  /** Joined into the subtitle; empty entries are skipped. */
  details: (string | false | null | undefined)[];
  time: string;
  /** A smaller line under `time`. */
  timeCaption?: string;
  onPress(): void;
}

export function TimelineRow({
  icon,
  color,
  title,
  details,
  time,
  timeCaption,
  onPress,
}: TimelineRowProps) {
  const subtitle = details.filter(Boolean).join(' · ');
  return (
    <Pressable
      role="button"
      aria-label={[title, time, timeCaption, subtitle].filter(Boolean).join(', ')}
      testID="timeline-row"
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-70"
    >
      <IconDisc name={icon} size={32} color={color} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {subtitle !== '' && (
          <Text variant="caption" tone="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      <View className="items-end">
        <Text variant="mono" tone="muted">
          {time}
        </Text>
        {timeCaption !== undefined && (
          <Text variant="small" tone="muted">
            {timeCaption}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
