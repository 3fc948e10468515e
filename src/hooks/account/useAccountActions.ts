import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/providers/accountContext';
import { requestConfirmation } from '@/providers/confirmations';
import { useServices } from '@/providers/ServicesProvider';
import { hideToast, showToast } from '@/providers/toasts';
import { deleteAccount } from '@/services/account';
import { describeAccountError } from '@/services/auth/errorMessages';

function showAccountError(error: unknown): void {
  showToast({ tone: 'error', message: describeAccountError(error) });
}

/** Returns a function that asks first, with a warning if anything is unsent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const { database, media } = useAccount();

  function getWarning(): string | null {
    const { pendingWriteCount, rejections, hasStorageError } = database.store.getState();
    const count = pendingWriteCount + rejections.length + media.store.getState().uploads.length;
    if (hasStorageError) return t('account.signOut.unsavedMessage');
    return count > 0 ? t('account.signOut.unsentMessage', { count }) : null;
  }

  return async () => {
    const warning = getWarning();
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.title'),
      message: warning ?? t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      isDestructive: warning !== null,
    });
    if (!isConfirmed) return;
    // A toast's Undo would write to the closed account.
    hideToast();
    await sessionManager.signOut().catch(showAccountError);
  };
}

export function useAccountDeletion() {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const account = useAccount();
  const [isDeleting, setIsDeleting] = useState(false);

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.title'),
      message: t('account.deletion.message'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    await deleteAccount(account, sessionManager).then(
      () => showToast({ message: t('account.deletion.done') }),
      showAccountError,
    );
    setIsDeleting(false);
  }

  return { isDeleting, requestDeletion };
}
