import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { getLastImport } from '@/data/importing/importHistory';
import { formatDateTime } from '@/locales/format';
import { getDeviceTimeZone } from '@/platform/deviceTimeZone';
import { requestConfirmation } from '@/stores/dialog';
import { useAccount } from '@/stores/session';

export function LastImportNotice({ onUndo }: { onUndo(): void }) {
  const { t } = useTranslation('importing');
  const account = useAccount();
  const { data: lastImport } = useQuery({
    queryKey: ['lastImport'],
    queryFn: () => getLastImport(account),
    gcTime: 0,
  });
  if (!lastImport) return null;

  // Unlike right after the import, the user may no longer have the files.
  async function confirmUndo() {
    const isConfirmed = await requestConfirmation({
      title: t('undo.title'),
      message: t('undo.message'),
      confirmLabel: t('undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) onUndo();
  }

  const time = formatDateTime(lastImport.startedAt, getDeviceTimeZone());
  return (
    <Notice icon="time-outline" message={t('undo.last', { count: lastImport.recordCount, time })}>
      <Button variant="outline" label={t('undo.button')} onPress={confirmUndo} />
    </Notice>
  );
}
