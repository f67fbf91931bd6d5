import { Text } from '@/components/ui';

export function Footnote({ text }: { text: string }) {
  return (
    <Text variant="small" tone="muted" className="px-1">
      {text}
    </Text>
  );
}
