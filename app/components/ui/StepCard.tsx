import type { PropsWithChildren } from 'react';
import { Card } from './Card';
import { Text } from './Text';

/** One step of an onboarding or import flow. */
export function StepCard({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message?: string }>) {
  return (
    <Card padding="large" className="gap-4">
      <Text variant="display" role="heading">
        {title}
      </Text>
      {message !== undefined && <Text tone="muted">{message}</Text>}
      {children}
    </Card>
  );
}
