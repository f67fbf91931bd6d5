import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from '@/locales/errorMessages';

export interface Toast {
  message: string;
  isError?: boolean;
  onUndo?: () => Promise<unknown>;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
