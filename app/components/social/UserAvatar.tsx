import type { PublicUser } from '@aydede/core/social';
import { View } from 'react-native';
import { IconDisc, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { formatUpperCase } from '@/locales/format';

/** A null `user` is an anonymous author. */
export function UserAvatar({ user }: { user: PublicUser | null }) {
  if (!user) return <IconDisc name="moon" color={COLORS.sleep} />;
  const [initial] = user.displayName;
  if (!initial) return <IconDisc name="person" />;
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-white">
      <Text variant="heading" tone="purple" allowFontScaling={false}>
        {formatUpperCase(initial)}
      </Text>
    </View>
  );
}
