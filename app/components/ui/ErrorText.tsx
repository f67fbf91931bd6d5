import { View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function ErrorText({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <View role="alert" aria-live="assertive" className="flex-row gap-1.5 py-1">
      <Icon name="alert-circle" size={18} color={COLORS.danger.text} />
      <Text variant="captionStrong" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
