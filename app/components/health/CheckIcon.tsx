import { Icon } from '@/components/ui';
import { COLORS } from '@/constants/theme';

export function CheckIcon({ isChecked }: { isChecked: boolean }) {
  if (isChecked) return <Icon name="checkmark-circle" size={28} color={COLORS.diaper} />;
  return <Icon name="ellipse-outline" size={28} color={COLORS.muted} />;
}
