import type { Verdict } from '@aydede/core/foods';
import { IconDisc, type IconName } from '@/components/ui';
import { COLORS } from '@/constants/theme';

const VERDICT_ICONS: Record<Verdict, { name: IconName; color: string }> = {
  suitable: { name: 'thumbs-up', color: COLORS.diaper },
  caution: { name: 'alert', color: COLORS.feed },
  not_yet: { name: 'hand-left', color: COLORS.sleep },
};

export function VerdictDisc({ verdict, size }: { verdict: Verdict; size: number }) {
  return <IconDisc {...VERDICT_ICONS[verdict]} size={size} />;
}
