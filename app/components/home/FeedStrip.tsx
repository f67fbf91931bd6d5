import { getLastSide, isFeedPaused } from '@aydede/core/care';
import type { CareEvent } from '@aydede/core/records';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ChipGroup } from '@/components/ui';
import { useQuickLog } from '@/hooks/care/useQuickLog';

/** The side and pause controls of a running breast feed. */
export function FeedStrip({ feed }: { feed: CareEvent }) {
  const { t } = useTranslation('care');
  const { runAction } = useQuickLog();
  const side = getLastSide(feed) ?? 'L';
  const isPaused = isFeedPaused(feed);
  return (
    <Card padding="none" className="flex-row items-center justify-between gap-2 p-2">
      <ChipGroup
        label={t('editor.side')}
        options={(['L', 'R'] as const).map((value) => ({ value, label: t(`sides.${value}`) }))}
        value={side}
        onChange={(nextSide) => runAction({ type: 'continueFeed', side: nextSide })}
      />
      <Chip
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'quick.resume' : 'quick.pause')}
        onPress={() => runAction(isPaused ? { type: 'continueFeed', side } : { type: 'pauseFeed' })}
      />
    </Card>
  );
}
