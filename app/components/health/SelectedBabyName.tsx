import { Text } from '@/components/ui';
import { useBabies, useBaby } from '@/stores/babies';

/** Names the baby whose records are showing, if the user has more than one. */
export function SelectedBabyName() {
  const { name } = useBaby();
  if (useBabies().length < 2) return null;
  return (
    <Text variant="heading" className="text-center">
      {name}
    </Text>
  );
}
