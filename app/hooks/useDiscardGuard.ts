import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/stores/dialog';

/** Asks before leaving a screen with unsaved input. Returns a function that leaves without asking. */
export function useDiscardGuard(hasUnsavedInput: boolean): (navigateAway?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBypassed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isBypassed.current ||
      (await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return (navigateAway = navigation.goBack) => {
    isBypassed.current = true;
    navigateAway();
  };
}
