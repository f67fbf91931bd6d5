import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogState {
  dialog: (Confirmation & { closeDialog(isConfirmed: boolean): void }) | null;
}

export const useDialogStore = create<DialogState>(() => ({ dialog: null }));

/** Resolves to the user's choice. Close any open `Sheet` first: iOS shows one modal at a time. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useDialogStore.getState().dialog?.closeDialog(false);
  return new Promise((resolve) => {
    function closeDialog(isConfirmed: boolean): void {
      useDialogStore.setState({ dialog: null });
      resolve(isConfirmed);
    }
    useDialogStore.setState({ dialog: { ...confirmation, closeDialog } });
  });
}
