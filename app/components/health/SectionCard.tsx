import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card, RowGroup, Text } from '@/components/ui';

interface SectionCardProps {
  title: string;
  /** Shown when there are no rows. Without it, an empty card renders nothing. */
  emptyMessage?: string;
}

/** A titled card of rows. */
export function SectionCard({
  title,
  emptyMessage,
  children,
}: PropsWithChildren<SectionCardProps>) {
  const isEmpty = Children.toArray(children).length === 0;
  if (isEmpty && emptyMessage === undefined) return null;
  return (
    <Card padding="rows">
      <RowGroup>
        <View className="py-3">
          <Text variant="strong" role="heading">
            {title}
          </Text>
        </View>
        {isEmpty && (
          <Text tone="muted" className="py-3">
            {emptyMessage}
          </Text>
        )}
        {children}
      </RowGroup>
    </Card>
  );
}
