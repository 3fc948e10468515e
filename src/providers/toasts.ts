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
/** A screen that loses focus within this time was closed by the action that raised the toast. */
const SCREEN_BINDING_DELAY_MS = 750;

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

/**
 * Called by the screen that starts to draw `toast`. The returned function, called when that screen
 * loses focus, hides the toast, or leaves it for the next screen if it has only just appeared.
 */
export function bindToastToScreen(toast: Toast): () => void {
  let isBound = false;
  const bindingTimeout = setTimeout(() => (isBound = true), SCREEN_BINDING_DELAY_MS);
  return () => {
    clearTimeout(bindingTimeout);
    if (isBound && useToastStore.getState().toast === toast) hideToast();
  };
}
