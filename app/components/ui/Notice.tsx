import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** An inline hint or warning, with optional actions as children. */
export function Notice({
  message,
  icon = 'information-circle-outline',
  children,
}: PropsWithChildren<{ message: string; icon?: IconName }>) {
  return (
    <View aria-live="polite" className="gap-3 rounded-card border border-hairline bg-panel p-3">
      <View className="flex-row gap-2">
        <Icon name={icon} />
        <Text variant="caption" className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
