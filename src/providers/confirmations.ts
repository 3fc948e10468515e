import { create } from 'zustand';

import { i18n } from '@/i18n';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button, for a notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  respond(isConfirmed: boolean): void;
}

export const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

/** Shows a dialog and resolves with whether the user confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useConfirmationStore.getState().pending?.respond(false);
  return new Promise((resolve) => {
    function respond(isConfirmed: boolean): void {
      useConfirmationStore.setState({ pending: null });
      resolve(isConfirmed);
    }
    useConfirmationStore.setState({ pending: { ...confirmation, respond } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}
