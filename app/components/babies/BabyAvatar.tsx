import { View } from 'react-native';
import { Text } from '@/components/ui';
import { formatUpperCase } from '@/locales/format';

export function BabyAvatar({ name }: { name: string }) {
  const [initial = ''] = name;
  return (
    <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-white">
      <Text variant="headline" tone="purple" allowFontScaling={false}>
        {formatUpperCase(initial)}
      </Text>
    </View>
  );
}
