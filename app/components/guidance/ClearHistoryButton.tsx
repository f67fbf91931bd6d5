import type { GuidanceKind } from '@aydede/core/guidance';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { deleteHistory } from '@/data/guidance/guidanceRequests';
import { useGuidanceHistory } from '@/hooks/guidance/useGuidanceHistory';
import { useBaby } from '@/stores/babies';
import { requestConfirmation } from '@/stores/dialog';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

export function ClearHistoryButton({ kind }: { kind: GuidanceKind }) {
  const { t } = useTranslation(['guidance', 'common']);
  const account = useAccount();
  const baby = useBaby();
  const { data: exchanges = [] } = useGuidanceHistory(kind);

  async function clearHistory(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteHistory(account, baby.id, kind).catch(showErrorToast);
  }

  if (exchanges.length === 0) return null;
  return <IconButton icon="trash-outline" label={t('clear.label')} onPress={clearHistory} />;
}
