import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text, TextLink } from '@/components/ui';
import { dismissToast, showErrorToast, useToastStore } from '@/stores/toast';

const TOAST_DURATION_MS = 7000;
const TAB_BAR_CLEARANCE = 76;

export function ToastHost() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    // An error stays until it is dismissed, so that a failed save cannot go unnoticed.
    if (!toast || toast.isError) return;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleUndo() {
    dismissToast();
    toast?.onUndo?.().catch(showErrorToast);
  }

  if (!toast) return null;
  return (
    <View
      className="absolute w-full max-w-column self-center px-4"
      style={{ bottom: bottom + TAB_BAR_CLEARANCE }}
    >
      <View
        role={toast.isError ? 'alert' : 'status'}
        className={`flex-row items-center gap-1 rounded-card border border-hairline py-1 pl-4 pr-1 ${toast.isError ? 'bg-danger' : 'bg-panel'}`}
      >
        <Text className="flex-1 py-2">{toast.message}</Text>
        {toast.onUndo && <TextLink label={t('undo')} onPress={handleUndo} />}
        <IconButton icon="close" label={t('close')} onPress={dismissToast} />
      </View>
    </View>
  );
}
