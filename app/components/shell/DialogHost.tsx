import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '@/components/ui';
import { useDialogStore } from '@/stores/dialog';

export function DialogHost() {
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  return (
    <Sheet title={dialog.title} onClose={() => dialog.closeDialog(false)}>
      <Text tone="muted">{dialog.message}</Text>
      <Button
        label={dialog.confirmLabel}
        variant={dialog.isDestructive ? 'danger' : 'solid'}
        onPress={() => dialog.closeDialog(true)}
      />
      <Button
        label={dialog.cancelLabel ?? t('cancel')}
        variant="outline"
        onPress={() => dialog.closeDialog(false)}
      />
    </Sheet>
  );
}
