import type { CareStatus } from '@aydede/core/care';
import { View } from 'react-native';
import { BabySwitcher } from '@/components/babies/BabySwitcher';
import { Card } from '@/components/ui';
import { HeroTime } from './HeroTime';
import { OfflineBadge } from './OfflineBadge';

export function HeroCard({ status }: { status: CareStatus }) {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <BabySwitcher />
        <OfflineBadge />
      </View>
      <HeroTime lastSleep={status.lastSleep} />
    </Card>
  );
}
