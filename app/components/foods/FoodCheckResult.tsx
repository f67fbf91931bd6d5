import type { FoodCheckReply } from '@aydede/core/foods';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Chip } from '@/components/ui';
import { VerdictCard } from './VerdictCard';

export function FoodCheckResult({ reply }: { reply: FoodCheckReply }) {
  const navigation = useNavigation();
  return (
    <VerdictCard verdict={reply.verdict} reasons={reply.reason.split('\n')}>
      {reply.foods.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {reply.foods.map(({ code, name }) => (
            <Chip
              key={code}
              icon="book-outline"
              label={name}
              onPress={() => navigation.navigate('Food', { foodCode: code })}
            />
          ))}
        </View>
      )}
    </VerdictCard>
  );
}
