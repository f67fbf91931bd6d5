import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card, IconDisc, Text, type IconName } from '@/components/ui';

interface InfoCardProps {
  icon: IconName;
  title: string;
  text: string;
}

export function InfoCard({ icon, title, text, children }: PropsWithChildren<InfoCardProps>) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconDisc name={icon} />
        <Text variant="heading" role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text tone="muted">{text}</Text>
      {children}
    </Card>
  );
}
