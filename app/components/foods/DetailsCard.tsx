import { View } from 'react-native';
import { Card, RowGroup, Text } from '@/components/ui';

export function DetailsCard({ details }: { details: { label: string; text: string }[] }) {
  return (
    <Card padding="rows">
      <RowGroup>
        {details.map(({ label, text }) => (
          <View key={label} className="py-2.5">
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text>{text}</Text>
          </View>
        ))}
      </RowGroup>
    </Card>
  );
}
