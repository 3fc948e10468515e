import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { playHaptic } from '@/services/device/haptics';

export interface Toast {
  message: string;
  tone?: 'success' | 'warning' | 'error';
  /** Adds an Undo button. */
  onUndo?: () => void;
  action?: { label: string; onPress: () => void };
}

const PLAIN_DURATION_MS = 4000;
/** Also the time within which an action can be undone. */
const INTERACTIVE_DURATION_MS = 10_000;

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let hideTimeout: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(hideTimeout);
  useToastStore.setState({ toast: null });
}

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  clearTimeout(hideTimeout);
  const isInteractive = toast.onUndo ?? toast.action;
  hideTimeout = setTimeout(hideToast, isInteractive ? INTERACTIVE_DURATION_MS : PLAIN_DURATION_MS);
  useToastStore.setState({ toast });
  playHaptic(toast.tone ?? 'success');
  AccessibilityInfo.announceForAccessibility(toast.message);
}
